const fs = require('node:fs');
const path = require('node:path');

function hasFile(relativePath) {
  return fs.existsSync(path.join(__dirname, relativePath));
}

// A null platform turns autolinking off. Crashlytics fails a build that has no configuration file.
const firebaseLinking = {
  platforms: {
    ...(!hasFile('android/app/google-services.json') && { android: null }),
    ...(!hasFile('ios/GoogleService-Info.plist') && { ios: null }),
  },
};

module.exports = {
  project: { ios: { automaticPodsInstallation: true }, android: {} },
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
    '@react-native-firebase/messaging': firebaseLinking,
    // ML Kit has no binary for the simulator on Apple silicon, and iOS reads QR codes itself.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
