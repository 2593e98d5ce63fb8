const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android caps the AsyncStorage database at 6 MB by default, less than a large song library. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });
};
