const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function withRulesResource(config) {
  const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
  const xml = {
    'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
  };
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      await XML.writeXMLAsync({ path: path.join(directory, `${RESOURCE_NAME}.xml`), xml });
      return modConfig;
    },
  ]);
}

/**
 * Excludes all app data from cloud backup and device-to-device transfer. From Android 12,
 * `allowBackup="false"` alone does not disable the transfer.
 */
function withDataExtractionRules(config) {
  return withAndroidManifest(withRulesResource(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
}

module.exports = withDataExtractionRules;
