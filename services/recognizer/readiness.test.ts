import {
  advanceUntilSettled,
  ANDROID_12,
  ANDROID_13,
  ANDROID_14,
  IOS_18,
  phone,
  setUpPhone,
  speechModule,
  SUPPORTED_MODELS,
} from '@/test/native';

import { installLanguage, ReadinessChecker, requestPermission } from './readiness';

const getReadiness = () => advanceUntilSettled(new ReadinessChecker().checkReadiness());

describe.each(SUPPORTED_MODELS)('readiness on $name', (model) => {
  beforeEach(() => setUpPhone(model));

  it.each([
    ['granted', 'ready'],
    ['undetermined', 'permissionNeeded'],
    ['blocked', 'permissionBlocked'],
  ] as const)('maps permission %p to %p', async (permission, expectedReadiness) => {
    phone.permission = permission;

    expect(await getReadiness()).toBe(expectedReadiness);
  });

  it('reports a missing permission before a missing language', async () => {
    phone.permission = 'undetermined';
    phone.isFrenchInstalled = false;

    expect(await getReadiness()).toBe('permissionNeeded');
  });

  it('becomes ready when the permission is granted', async () => {
    phone.permission = 'undetermined';

    await requestPermission();

    expect(await getReadiness()).toBe('ready');
  });
});

describe('readiness without on-device French', () => {
  it('asks for Dictation on iOS although the library lists French as installed', async () => {
    setUpPhone(IOS_18);
    phone.isFrenchInstalled = false;

    expect(await getReadiness()).toBe('dictationNeeded');
  });

  it('offers the download when Android supports French but has not installed it', async () => {
    setUpPhone(ANDROID_13);
    phone.isFrenchInstalled = false;

    expect(await getReadiness()).toBe('languageInstallable');
  });

  it('is unsupported on Android 12 although it reports an on-device recognizer', async () => {
    setUpPhone(ANDROID_12);

    expect(await getReadiness()).toBe('unsupported');
  });

  it('needs no permission on a phone without an on-device recognizer', async () => {
    setUpPhone(ANDROID_14);
    phone.hasOnDeviceRecognizer = false;
    phone.permission = 'undetermined';

    expect(await getReadiness()).toBe('unsupported');
  });
});

describe('installLanguage', () => {
  beforeEach(() => {
    setUpPhone(ANDROID_14);
    phone.isFrenchInstalled = false;
  });

  it('downloads French', async () => {
    await advanceUntilSettled(installLanguage());

    expect(await getReadiness()).toBe('ready');
  });

  it('requests nothing without an on-device recognizer', async () => {
    phone.hasOnDeviceRecognizer = false;

    await advanceUntilSettled(installLanguage());

    expect(speechModule.androidTriggerOfflineModelDownload).not.toHaveBeenCalled();
  });

  it('rejects when the system refuses the download', async () => {
    speechModule.androidTriggerOfflineModelDownload.mockRejectedValueOnce(new Error('error_2'));

    await expect(advanceUntilSettled(installLanguage())).rejects.toThrow('error_2');
  });

  it('resolves when the system never answers', async () => {
    speechModule.androidTriggerOfflineModelDownload.mockReturnValueOnce(new Promise(() => {}));

    await expect(advanceUntilSettled(installLanguage())).resolves.toBeUndefined();
  });
});
