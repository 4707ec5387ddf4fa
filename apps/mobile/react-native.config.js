const { firebaseFiles } = require('./plugins/firebaseFiles');

const unlinked = Object.keys(firebaseFiles).filter((platform) => !firebaseFiles[platform]);
const platforms = Object.fromEntries(unlinked.map((platform) => [platform, null]));

module.exports = {
  dependencies:
    unlinked.length === 0
      ? {}
      : {
          '@react-native-firebase/app': { platforms },
          '@react-native-firebase/crashlytics': { platforms },
        },
};
