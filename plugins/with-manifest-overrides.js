const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app sets both attributes to false. Many libraries set them to true, which would fail the manifest merge. */
module.exports = function withManifestOverrides(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['tools:replace'] =
      'android:allowBackup,android:supportsRtl';
    return modConfig;
  });
};
