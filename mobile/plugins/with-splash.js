const { copyFileSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidColors,
  withAndroidStyles,
  withDangerousMod,
} = require('expo/config-plugins');

function withAndroidSplash(config, { image, background }) {
  config = withAndroidColors(config, (mod) => {
    AndroidConfig.Colors.assignColorValue(mod.modResults, {
      name: 'splashscreen_background',
      value: background,
    });
    return mod;
  });
  config = withAndroidStyles(config, (mod) => {
    const parent = { name: 'Theme.App.SplashScreen', parent: 'AppTheme' };
    const items = [
      { name: 'android:windowBackground', value: '@drawable/splash' },
      // From Android 12, the system draws the app's icon on this colour instead.
      {
        name: 'android:windowSplashScreenBackground',
        value: '@color/splashscreen_background',
        targetApi: '31',
      },
    ];
    for (const item of items)
      AndroidConfig.Styles.assignStylesValue(mod.modResults, { add: true, parent, ...item });
    // This shows from the end of the splash until the first screen, and would be white.
    AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:windowBackground',
      value: '@color/splashscreen_background',
    });
    return mod;
  });
  const writeDrawables = (mod) => {
    const resources = join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
    copyFileSync(join(mod.modRequest.projectRoot, image), join(resources, 'drawable-xxhdpi/splash_mark.png'));
    writeFileSync(
      join(resources, 'drawable/splash.xml'),
      `<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/splashscreen_background"/>
  <item><bitmap android:gravity="center" android:src="@drawable/splash_mark"/></item>
</layer-list>\n`,
    );
    return mod;
  };
  return withDangerousMod(config, ['android', writeDrawables]);
}

function withIosSplash(config, { image, background }) {
  const [red, green, blue] = background.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  const colour = `<color key="backgroundColor" red="${red}" green="${green}" blue="${blue}" alpha="1" colorSpace="custom" customColorSpace="sRGB"/>`;
  const writeLaunchScreen = (mod) => {
    const { platformProjectRoot, projectName, projectRoot } = mod.modRequest;
    const imageSet = join(platformProjectRoot, projectName, 'Images.xcassets/SplashScreen.imageset');
    mkdirSync(imageSet, { recursive: true });
    copyFileSync(join(projectRoot, image), join(imageSet, 'mark.png'));
    const contents = {
      images: [{ idiom: 'universal', filename: 'mark.png', scale: '3x' }],
      info: { version: 1, author: 'xcode' },
    };
    writeFileSync(join(imageSet, 'Contents.json'), JSON.stringify(contents));
    const storyboard = join(platformProjectRoot, projectName, 'SplashScreen.storyboard');
    writeFileSync(
      storyboard,
      readFileSync(storyboard, 'utf8').replace(/<color key="backgroundColor"[^>]*\/>/, colour),
    );
    return mod;
  };
  return withDangerousMod(config, ['ios', writeLaunchScreen]);
}

/** Puts the app's mark on the template's launch screens. expo-splash-screen is not among the app's packages. */
module.exports = (config, options) => withIosSplash(withAndroidSplash(config, options), options);
