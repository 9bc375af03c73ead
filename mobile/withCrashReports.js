const { withPlugins, withPodfileProperties } = require('expo/config-plugins');

/** On iOS, Firebase comes through CocoaPods, which needs it linked as static frameworks. */
module.exports = function withCrashReports(config) {
  const withFirebase = withPlugins(config, [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
  ]);
  return withPodfileProperties(withFirebase, (podfile) => {
    podfile.modResults['ios.useFrameworks'] = 'static';
    podfile.modResults['ios.forceStaticLinking'] = JSON.stringify(['RNFBApp', 'RNFBCrashlytics']);
    return podfile;
  });
};
