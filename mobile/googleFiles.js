/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

const ifPresent = (name) => (existsSync(path.join(__dirname, name)) ? `./${name}` : undefined);

const android = ifPresent('google-services.json');
const ios = ifPresent('GoogleService-Info.plist');

/** A school switches crash reports on by putting its own Firebase files beside this one. */
module.exports = { android, ios, crashReports: Boolean(android ?? ios) };
