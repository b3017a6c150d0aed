import { existsSync } from 'node:fs';
import path from 'node:path';

import { XML, type AndroidManifest } from 'expo/config-plugins';

import { getAndroidLibraryDirectories } from './prebuild';

/** Declared by AndroidX Media3, which Gradle fetches for expo-audio; it is not in node_modules. */
const MEDIA3_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
];

/** Merges permissions as Gradle does: libraries first, then the app, then the build type. */
export async function getMergedPermissions(
  projectDirectory: string,
  buildType: 'debug' | 'release',
): Promise<string[]> {
  const manifestPaths = [
    ...getAndroidLibraryDirectories(),
    path.join(projectDirectory, 'android/app'),
  ]
    .flatMap((directory) =>
      ['main', buildType].map((sourceSet) =>
        path.join(directory, 'src', sourceSet, 'AndroidManifest.xml'),
      ),
    )
    .filter(existsSync);

  const permissions = new Set(MEDIA3_PERMISSIONS);
  for (const manifestPath of manifestPaths) {
    const { manifest } = (await XML.readXMLAsync({ path: manifestPath })) as AndroidManifest;
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}
