const path = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

/**
 * Removes `permissions` from Android release builds. `android.blockedPermissions` would also remove
 * them from development builds, which need the network to reach Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ permissions: string[] }>}
 */
const withReleaseBlockedPermissions = (config, { permissions }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': permissions.map((permission) => ({
              $: { 'android:name': permission, 'tools:node': 'remove' },
            })),
          },
        },
      });
      return modConfig;
    },
  ]);

module.exports = withReleaseBlockedPermissions;
