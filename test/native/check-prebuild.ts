/** Generates both native projects in a temporary directory and checks their configuration. */
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { IOSConfig } from 'expo/config-plugins';

import { getMergedPermissions } from './android-permissions';
import { getAndroidModuleClasses, getAppleModuleClasses, runPrebuild } from './prebuild';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'replique-prebuild-'));

function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(projectDirectory, filePath), 'utf8');
}

const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readProjectFile(IOSConfig.Paths.getInfoPlistPath(projectDirectory));

function getInfoPlistString(key: string): string {
  const pattern = new RegExp(`<key>${key}</key>\\s*<string>(.*?)</string>`);
  return pattern.exec(readInfoPlist())?.[1] ?? '';
}

before(() => runPrebuild(projectDirectory));
after(() => rmSync(projectDirectory, { recursive: true }));

describe('Android project', () => {
  it('requests only the permissions that a release build uses', async () => {
    assert.deepEqual(await getMergedPermissions(projectDirectory, 'release'), [
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      // Media3 acquires a wake lock during playback.
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('keeps network access in a development build', async () => {
    const permissions = await getMergedPermissions(projectDirectory, 'debug');

    assert.ok(permissions.includes('android.permission.INTERNET'));
  });

  it('disables backup', () => {
    assert.match(readManifest(), /android:allowBackup="false"/);
  });

  it('applies the data extraction rules', () => {
    assert.match(readManifest(), /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  });

  for (const section of ['cloud-backup', 'device-transfer']) {
    it(`excludes the database directory from ${section}`, () => {
      assert.match(
        readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml'),
        new RegExp(`<${section}>.*<exclude domain="file" path="\\."/>.*</${section}>`, 's'),
      );
    });
  }

  it('declares no background service', () => {
    assert.doesNotMatch(readManifest(), /<service/);
  });

  it('can discover the speech recognition service', () => {
    assert.match(readManifest(), /<queries>.*android\.speech\.RecognitionService.*<\/queries>/s);
  });

  it('runs R8 in a release build', () => {
    assert.match(
      readProjectFile('android/gradle.properties'),
      /^android\.enableMinifyInReleaseBuilds=true$/m,
    );
  });

  it('enables R8 optimization', () => {
    assert.match(
      readProjectFile('android/app/build.gradle'),
      /getDefaultProguardFile\("proguard-android-optimize\.txt"\)/,
    );
  });

  it("excludes Expo's argument conversion from R8 optimization", () => {
    assert.match(
      readProjectFile('android/app/proguard-rules.pro'),
      /^-keep class expo\.modules\.kotlin\.\*\* \{ \*; \}$/m,
    );
  });

  it('has the R8 rule that strips Log.d', () => {
    assert.match(
      readProjectFile('android/app/proguard-rules.pro'),
      /^-assumenosideeffects class android\.util\.Log \{ public static int d\(\.\.\.\); \}$/m,
    );
  });

  it('has a dark splash screen', () => {
    assert.match(
      readProjectFile('android/app/src/main/res/values/colors.xml'),
      /"splashscreen_background">#0c0e0d</,
    );
  });

  it('autolinks the local module', () => {
    assert.ok(getAndroidModuleClasses().includes('app.replique.device.RepliqueDeviceModule'));
  });
});

describe('iOS project', () => {
  it('shows the accented app name', () => {
    assert.equal(getInfoPlistString('CFBundleDisplayName'), 'Réplique');
  });

  it('forces the dark appearance', () => {
    assert.equal(getInfoPlistString('UIUserInterfaceStyle'), 'Dark');
  });

  for (const key of ['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription']) {
    it(`has the app's own text in ${key}`, () => {
      assert.match(getInfoPlistString(key), /^Réplique .* on this phone/);
    });
  }

  it('declares no background mode', () => {
    assert.doesNotMatch(readInfoPlist(), /UIBackgroundModes/);
  });

  it('does not expose the database through file sharing', () => {
    assert.doesNotMatch(readInfoPlist(), /UIFileSharingEnabled/);
  });

  it('autolinks the local module', () => {
    assert.ok(getAppleModuleClasses().includes('RepliqueDeviceModule'));
  });
});
