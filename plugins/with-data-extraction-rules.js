const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return modConfig;
    },
  ]);

/**
 * Excludes all app data from Android's cloud backup and device transfer. From Android 12,
 * `allowBackup: false` does not stop a device transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withDataExtractionRules = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

module.exports = withDataExtractionRules;
