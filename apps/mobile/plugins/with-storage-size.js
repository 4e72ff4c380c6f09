const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

// Android caps AsyncStorage at 6 MB, and ten years of training take more.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = gradle.modResults.filter((property) => property.key !== key);
    gradle.modResults.push({ type: 'property', key, value: '200' });
    return gradle;
  });
