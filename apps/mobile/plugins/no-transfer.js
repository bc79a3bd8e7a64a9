const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const NAME = 'data_extraction_rules';
// Android walks each of these by itself, so leaving out the root is not enough.
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EVERYTHING = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

async function writeRules(mod) {
  await XML.writeXMLAsync({
    path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': EVERYTHING, 'device-transfer': EVERYTHING } },
  });
  return mod;
}

/**
 * From Android 12, `allowBackup` no longer stops a transfer to a new phone. That would copy the
 * device id, and the server would take the two phones for one.
 */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${NAME}`;
    return mod;
  });
