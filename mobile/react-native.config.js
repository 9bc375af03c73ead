const { crashReports } = require('./googleFiles');

// Without the Google files, Firebase's native code stays out of the app.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: crashReports
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
