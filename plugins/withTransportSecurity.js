const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

/**
 * Android 7 and 8 allow cleartext unless the manifest forbids it. Expo's debug manifest replaces
 * this attribute, so development builds still reach a server on the LAN.
 */
function withoutAndroidCleartext(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return modConfig;
  });
}

/** iOS has one Info.plist for Debug and Release, so only the development variant gets this key. */
function withIosLocalNetworking(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSAppTransportSecurity = {
      ...modConfig.modResults.NSAppTransportSecurity,
      NSAllowsLocalNetworking: true,
    };
    return modConfig;
  });
}

module.exports = function withTransportSecurity(config) {
  const isDevelopmentVariant = process.env.APP_VARIANT === 'development';
  return withoutAndroidCleartext(isDevelopmentVariant ? withIosLocalNetworking(config) : config);
};
