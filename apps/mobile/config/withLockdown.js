const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/** The two native settings that Expo's own config has no field for. */
module.exports = function withLockdown(config) {
  withAndroidManifest(config, (android) => {
    // The debug manifest overrides this, so a development build still reaches a local server.
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return android;
  });

  return withEntitlementsPlist(config, (ios) => {
    // expo-notifications adds the push entitlement, but every notification here is local.
    delete ios.modResults['aps-environment'];
    return ios;
  });
};
