const { withGradleProperties } = require('expo/config-plugins');

// Android's default is 6 MB. A save holds two revisions at once, and an import may be 64 MB.
const SIZE_PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '192' };

module.exports = function withAsyncStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherEntries = gradleConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key);
    return { ...gradleConfig, modResults: [...otherEntries, SIZE_PROPERTY] };
  });
};
