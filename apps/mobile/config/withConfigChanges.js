const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Otherwise a new text or display size recreates the activity, and the pickers stop answering. */
module.exports = function withConfigChanges(config) {
  return withAndroidManifest(config, (android) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.modResults).$;
    const handled = [...activity['android:configChanges'].split('|'), 'fontScale', 'density'];
    activity['android:configChanges'] = [...new Set(handled)].join('|');
    return android;
  });
};
