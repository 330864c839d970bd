const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Nothing goes to the cloud. A direct phone-to-phone transfer copies everything except the token, whose key
// cannot leave the phone.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </device-transfer>
</data-extraction-rules>
`;

/** Keeps the user's data out of cloud backups, and makes Android offer to keep it on uninstall. */
module.exports = function withLocalDataRules(config) {
  const configWithRules = withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      writeFileSync(path.join(directory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:hasFragileUserData': 'true',
      // Android 10 grants the File Manager direct paths only with this flag.
      'android:requestLegacyExternalStorage': 'true',
    });
    return modConfig;
  });
};
