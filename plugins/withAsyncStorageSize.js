const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';

/**
 * Raises AsyncStorage's database limit on Android from its default of 6 MB.
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter((item) => item.key !== PROPERTY_NAME);
    gradleConfig.modResults = [...otherItems, { type: 'property', key: PROPERTY_NAME, value: String(megabytes) }];
    return gradleConfig;
  });
