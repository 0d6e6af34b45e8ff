import path from 'node:path';
import { AndroidConfig, withAndroidManifest, XML, type ConfigPlugin } from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
const EXCLUDE_EVERYTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

/** From Android 12 on, `allowBackup: false` no longer stops every copy; these rules do. */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(config, async (manifest) => {
    // `expo config --type introspect` runs this too, and must write nothing.
    if (!manifest.modRequest.introspect) {
      await XML.writeXMLAsync({
        path: path.join(
          manifest.modRequest.platformProjectRoot,
          `app/src/main/res/xml/${RULES_NAME}.xml`,
        ),
        xml: {
          'data-extraction-rules': {
            'cloud-backup': EXCLUDE_EVERYTHING,
            'device-transfer': EXCLUDE_EVERYTHING,
          },
        },
      });
    }
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return manifest;
  });

export default withoutAndroidBackup;
