import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

// A busy diary grows by under 2 MB a year, and AsyncStorage stops at 6 MB unless told otherwise.
// This is a ceiling: no space is reserved.
const CAP_IN_MB = 512;

const withAndroidStorageCap: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(CAP_IN_MB),
    );
    return gradle;
  });

export default withAndroidStorageCap;
