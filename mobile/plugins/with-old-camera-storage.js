const { withAndroidManifest } = require('expo/config-plugins');

const ANDROID_9 = '28';

/** The camera library insists on the storage permission up to Android 9. The template declares it up to Android 12. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission']) {
      if (permission['android:name'].endsWith('.WRITE_EXTERNAL_STORAGE'))
        permission['android:maxSdkVersion'] = ANDROID_9;
    }
    return mod;
  });
