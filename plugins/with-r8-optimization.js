const { withAppBuildGradle } = require('expo/config-plugins');

/**
 * Replaces the template's default R8 rules, which include `-dontoptimize`. The rule that removes
 * `Log.d` calls is documented as an optimization.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withR8Optimization = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = modConfig.modResults.contents.replace(
      'proguard-android.txt',
      'proguard-android-optimize.txt',
    );
    return modConfig;
  });

module.exports = withR8Optimization;
