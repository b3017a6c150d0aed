import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const CHECKOUT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/images', 'modules', 'plugins'];

function runExpoTool(name: string, args: string[], cwd: string): string {
  return execFileSync(path.join(CHECKOUT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Prebuilds a copy of the project, because `expo prebuild` also rewrites package.json. */
export function runPrebuild(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(CHECKOUT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(CHECKOUT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpoTool('expo', ['prebuild', '--no-install'], outputDirectory);
}

function runAutolinking<Output>(command: string, platform: 'apple' | 'android'): Output {
  return JSON.parse(
    runExpoTool(
      'expo-modules-autolinking',
      [command, '--platform', platform, '--json'],
      CHECKOUT_DIRECTORY,
    ),
  );
}

export function getAppleModuleClasses(): string[] {
  const { modules } = runAutolinking<{ modules: { modules: { class: string }[] }[] }>(
    'resolve',
    'apple',
  );
  return modules.flatMap((library) => library.modules).map((module) => module.class);
}

interface AndroidProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

function getAndroidExpoProjects(): AndroidProject[] {
  const { modules } = runAutolinking<{ modules: { projects?: AndroidProject[] }[] }>(
    'resolve',
    'android',
  );
  return modules.flatMap((library) => library.projects ?? []);
}

export function getAndroidModuleClasses(): string[] {
  return getAndroidExpoProjects()
    .flatMap((project) => project.modules)
    .map((module) => module.classifier);
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** Returns the Gradle project directory of React Native and of every autolinked library. */
export function getAndroidLibraryDirectories(): string[] {
  const { reactNativePath, dependencies } = runAutolinking<ReactNativeConfig>(
    'react-native-config',
    'android',
  );
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ...getAndroidExpoProjects().map((project) => project.sourceDir),
  ];
}
