const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app's text is English, and the drag hit test assumes that the grid runs from left to right. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
