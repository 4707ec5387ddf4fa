const { existsSync } = require('node:fs');
const path = require('node:path');

/** @type {(name: string) => string | undefined} */
const ifPresent = (name) =>
  existsSync(path.join(__dirname, '..', name)) ? `./${name}` : undefined;

/** Firebase can be neither configured nor linked on a platform whose file is missing. */
exports.firebaseFiles = {
  android: ifPresent('google-services.json'),
  ios: ifPresent('GoogleService-Info.plist'),
};
