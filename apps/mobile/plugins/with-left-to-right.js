const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// A phone set to Arabic or Hebrew would mirror the layout, and part a replay from its skeleton.
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifest;
  });
