const { withAppDelegate, withInfoPlist } = require('expo/config-plugins');

const PROVIDER = 'ExpoReactNativeFactoryProvider';
const DELEGATE = /class AppDelegate: ExpoAppDelegate\b/;
const OWN_WINDOW = /#if os\(iOS\).*\n\s*window = UIWindow[^#]*#endif\n\n/;

function leaveWindowToScene(source) {
  if (source.includes(PROVIDER)) return source;
  if (!DELEGATE.test(source) || !OWN_WINDOW.test(source)) throw new Error('Unknown AppDelegate template');
  return source.replace(DELEGATE, `$&, ${PROVIDER}`).replace(OWN_WINDOW, '');
}

/**
 * Built with Xcode 27, an app without scenes is stopped at launch. This does what `ios.enableSceneSupport` does in
 * expo-build-properties, which is not among the app's packages. Expo 58's template needs neither.
 */
module.exports = (config) => {
  config = withAppDelegate(config, (mod) => {
    mod.modResults.contents = leaveWindowToScene(mod.modResults.contents);
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    const scene = {
      UISceneConfigurationName: 'Default Configuration',
      UISceneDelegateClassName: 'EXExpoAppSceneDelegate',
    };
    mod.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: { UIWindowSceneSessionRoleApplication: [scene] },
    };
    return mod;
  });
};
