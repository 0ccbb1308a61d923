const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the total size of AsyncStorage on Android, which is 6 MB by default. */
function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });
}

module.exports = withAsyncStorageSize;
