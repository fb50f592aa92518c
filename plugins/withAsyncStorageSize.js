const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises Android's 6 MB limit on AsyncStorage, which holds the cache and the outbox. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
	return withGradleProperties(config, (gradleConfig) => {
		AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			"AsyncStorage_db_size_in_MB",
			String(sizeInMegabytes),
		);
		return gradleConfig;
	});
};
