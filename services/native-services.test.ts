import {
  advanceUntilSettled,
  ANDROID_14,
  BUNDLED_CLIP,
  DATABASE_DIRECTORY,
  deviceModule,
  installBundledClip,
  IOS_17,
  IOS_18,
  phone,
  setUpPhone,
  speechModule,
  speechSimulator,
  SUPPORTED_MODELS,
} from '@/test/native';
import type { PhoneModel } from '@/test/native/phone-state';

import { createNativeServices } from './native-services';
import type { Services } from './services.types';

jest.mock('./database/expo-sqlite-driver', () => ({}));

const WINDOW_MS = 20_000;

let services: Services;

function launchOn(model: PhoneModel) {
  setUpPhone(model);
  installBundledClip();
  services = createNativeServices();
}

function playUri(uri: string) {
  const { signal } = new AbortController();
  return advanceUntilSettled(services.audioPlayer.play({ uri, speed: 1, signal }));
}

async function playBundledClip() {
  return playUri((await services.audioAssets.resolveUri(BUNDLED_CLIP))!);
}

function startCapture() {
  return advanceUntilSettled(services.recognizer.start(WINDOW_MS));
}

async function captureSpeech() {
  await startCapture();
  speechSimulator.speak('bonjour');
  return advanceUntilSettled(services.recognizer.stop());
}

describe.each(SUPPORTED_MODELS)('playback with capture on $name', (model) => {
  beforeEach(() => launchOn(model));

  it('plays bundled audio in a release build', async () => {
    expect(await playBundledClip()).toBe('finished');
  });

  it('plays without asking for the microphone', async () => {
    phone.permission = 'undetermined';

    await playBundledClip();

    expect(speechModule.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  });

  it('captures after a clip', async () => {
    await playBundledClip();

    expect(await captureSpeech()).toMatchObject({ text: 'bonjour' });
  });

  it('keeps capturing when playback finishes', async () => {
    await startCapture();

    await playBundledClip();
    await jest.advanceTimersByTimeAsync(500);

    expect(phone.isMicrophoneOpen).toBe(true);
  });

  it('does not reconfigure the session when a capture precedes the first clip after a release', async () => {
    await playBundledClip();
    await advanceUntilSettled(services.audioPlayer.releaseSession());
    await startCapture();
    const { sessionChangeCount } = phone;

    await playBundledClip();

    expect(phone.sessionChangeCount).toBe(sessionChangeCount);
  });

  it.each([0, 50, 1000])(
    'releases the session after an abort %p ms into a capture',
    async (elapsedMs) => {
      void Promise.allSettled([services.recognizer.start(WINDOW_MS)]);
      await jest.advanceTimersByTimeAsync(elapsedMs);

      services.recognizer.abort();
      void services.audioPlayer.releaseSession();
      await jest.runAllTimersAsync();

      expect(phone.isSessionActive).toBe(false);
    },
  );

  it("plays the learner's recording", async () => {
    const { recordingUri } = await captureSpeech();

    expect(await playUri(recordingUri!)).toBe('finished');
  });
});

describe.each([IOS_17, IOS_18])('session category on $name', (model) => {
  beforeEach(() => launchOn(model));

  it('ignores the silent switch without enabling input', async () => {
    await playBundledClip();

    expect(phone.session.category).toBe('playback');
  });

  it('keeps playback at full volume during a capture', async () => {
    await startCapture();

    expect(phone.session.mode).toBe('default');
  });

  it('routes a capture to neither the earpiece nor the hands-free profile', async () => {
    await startCapture();

    expect(phone.session.categoryOptions).toEqual(['defaultToSpeaker', 'allowBluetoothA2DP']);
  });

  it('returns to playback only after a release', async () => {
    await captureSpeech();
    await advanceUntilSettled(services.audioPlayer.releaseSession());

    await playBundledClip();

    expect(phone.session.category).toBe('playback');
  });
});

describe('backup exclusion', () => {
  it('excludes the database directory on iOS', () => {
    launchOn(IOS_18);

    expect(deviceModule.excludeFromBackup).toHaveBeenCalledWith(DATABASE_DIRECTORY);
  });

  it('is left to the manifest on Android', () => {
    launchOn(ANDROID_14);

    expect(deviceModule.excludeFromBackup).not.toHaveBeenCalled();
  });
});
