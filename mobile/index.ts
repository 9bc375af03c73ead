import { registerRootComponent } from 'expo';
import { App } from './App';
import { checkInboxInBackground } from './lib/backgroundInbox';
import { defineBackgroundCheck } from './lib/device/background';
import { startCrashReports } from './lib/device/crashReports';

startCrashReports();
// The system may start the app for this task alone, with no screen.
defineBackgroundCheck(checkInboxInBackground);
registerRootComponent(App);
