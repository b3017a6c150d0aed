import {
  advanceUntilSettled,
  ANDROID_12,
  ANDROID_14,
  IOS_18,
  MICROPHONE_SETUP_MS,
  NATIVE_CALL_MS,
  phone,
  setUpPhone,
  speechModule,
  speechSimulator,
  SUPPORTED_MODELS,
} from '@/test/native';

import { createRecognizer } from './recognizer.service';
import { RecognizerError, type Recognizer } from './recognizer.types';
import { createAudioSession } from '../audio/audio-session.service';

const WINDOW_MS = 10_000;

let recognizer: Recognizer;

const startCapture = () => advanceUntilSettled(recognizer.start(WINDOW_MS));
const stopCapture = () => advanceUntilSettled(recognizer.stop());

describe.each(SUPPORTED_MODELS)('recognizer on $name', (model) => {
  beforeEach(() => {
    setUpPhone(model);
    recognizer = createRecognizer(createAudioSession());
  });

  describe('start', () => {
    it('resolves when the microphone is open', async () => {
      const startTime = Date.now();

      await startCapture();

      expect(Date.now() - startTime).toBeCloseTo(NATIVE_CALL_MS + MICROPHONE_SETUP_MS, -1);
    });

    it('reaches the native start after one round of concurrent checks', async () => {
      void recognizer.start(WINDOW_MS);

      await jest.advanceTimersByTimeAsync(NATIVE_CALL_MS);

      expect(speechModule.start).toHaveBeenCalledTimes(1);
    });

    it('requires on-device French', async () => {
      await startCapture();

      expect(speechModule.start.mock.lastCall?.[0]).toMatchObject({
        lang: 'fr-FR',
        requiresOnDeviceRecognition: true,
      });
    });

    it('never calls the native start without on-device French', async () => {
      phone.isFrenchInstalled = false;

      await Promise.allSettled([startCapture()]);

      expect(speechModule.start).not.toHaveBeenCalled();
    });

    it('rejects with unavailable when French was removed after the previous capture', async () => {
      await startCapture();
      recognizer.abort();
      phone.isFrenchInstalled = false;

      await expect(startCapture()).rejects.toMatchObject({ code: 'unavailable' });
    });

    it.each(['undetermined', 'blocked'] as const)(
      'rejects with denied when permission is %s',
      async (permission) => {
        phone.permission = permission;

        await expect(startCapture()).rejects.toMatchObject({ code: 'denied' });
      },
    );

    it('rejects with busy during a call', async () => {
      phone.isCallActive = true;

      await expect(startCapture()).rejects.toMatchObject({ code: 'busy' });
    });

    it('waits for the previous capture to end', async () => {
      await startCapture();
      speechModule.stop.mockImplementationOnce(() => {});

      void recognizer.start(WINDOW_MS);
      await jest.advanceTimersByTimeAsync(1000);

      expect(speechModule.start).toHaveBeenCalledTimes(1);
    });

    it('does not carry words over from the previous capture', async () => {
      await startCapture();
      speechSimulator.speak('bonjour');

      await startCapture();
      speechSimulator.speak('merci');

      expect(await stopCapture()).toMatchObject({ text: 'merci' });
    });
  });

  describe('stop', () => {
    it('rejects when idle', async () => {
      await expect(stopCapture()).rejects.toMatchObject({ code: 'failed' });
    });

    it('closes a microphone that was still opening', async () => {
      void recognizer.start(WINDOW_MS);

      void Promise.allSettled([recognizer.stop()]);
      await jest.advanceTimersByTimeAsync(2 * MICROPHONE_SETUP_MS);

      expect(phone.isMicrophoneOpen).toBe(false);
    });

    it('rejects with busy when a call silenced the microphone', async () => {
      await startCapture();
      phone.isCallActive = true;

      await expect(stopCapture()).rejects.toMatchObject({ code: 'busy' });
    });
  });

  describe('abort', () => {
    it('makes no native call when idle', () => {
      recognizer.abort();

      expect(speechModule.abort).not.toHaveBeenCalled();
    });

    it.each([
      ['the checks', NATIVE_CALL_MS / 2],
      ['microphone set-up', MICROPHONE_SETUP_MS / 2],
      ['listening', 2 * MICROPHONE_SETUP_MS],
    ])('leaves the microphone closed when called during %s', async (_step, elapsedMs) => {
      void Promise.allSettled([recognizer.start(WINDOW_MS)]);
      await jest.advanceTimersByTimeAsync(elapsedMs);

      recognizer.abort();
      await jest.advanceTimersByTimeAsync(2 * MICROPHONE_SETUP_MS);

      expect(phone.isMicrophoneOpen).toBe(false);
    });

    it('rejects a pending start', async () => {
      const pendingStart = recognizer.start(WINDOW_MS);

      recognizer.abort();

      await expect(pendingStart).rejects.toBeInstanceOf(RecognizerError);
    });

    it('rejects a pending stop', async () => {
      await startCapture();
      speechSimulator.speak('bonjour');
      const pendingStop = recognizer.stop();

      recognizer.abort();

      await expect(pendingStop).rejects.toBeInstanceOf(RecognizerError);
    });

    it('drops partial results that are still in transit', async () => {
      const listener = jest.fn();
      recognizer.onPartial(listener);
      await startCapture();
      speechSimulator.speak('bonjour');

      recognizer.abort();
      await jest.runAllTimersAsync();

      expect(listener).not.toHaveBeenCalled();
    });
  });
});

describe('recognizer after a capture on iOS', () => {
  it('never calls the native start once French is removed', async () => {
    setUpPhone(IOS_18);
    recognizer = createRecognizer(createAudioSession());
    await startCapture();
    speechModule.start.mockClear();
    phone.isFrenchInstalled = false;

    await Promise.allSettled([startCapture()]);

    expect(speechModule.start).not.toHaveBeenCalled();
  });
});

describe('recognizer after a capture on Android', () => {
  beforeEach(async () => {
    setUpPhone(ANDROID_14);
    recognizer = createRecognizer(createAudioSession());
    await startCapture();
    jest.clearAllMocks();
  });

  it('does not query the installed languages again', async () => {
    await startCapture();

    expect(speechModule.getSupportedLocales).not.toHaveBeenCalled();
  });

  it('rejects with denied once the permission is revoked', async () => {
    phone.permission = 'blocked';

    await expect(startCapture()).rejects.toMatchObject({ code: 'denied' });
  });

  it.each([
    ['getReadiness', () => advanceUntilSettled(recognizer.getReadiness())],
    ['a capture', () => Promise.allSettled([startCapture()])],
  ])(
    'never calls the native start after %s finds French missing',
    async (_source, detectRemoval) => {
      phone.isFrenchInstalled = false;
      await detectRemoval();
      speechModule.start.mockClear();

      await Promise.allSettled([startCapture()]);

      expect(speechModule.start).not.toHaveBeenCalled();
    },
  );

  it('captures again once French is reinstalled', async () => {
    phone.isFrenchInstalled = false;
    await Promise.allSettled([startCapture()]);
    phone.isFrenchInstalled = true;

    await startCapture();

    expect(phone.isMicrophoneOpen).toBe(true);
  });
});

describe('recognizer on Android 12', () => {
  it('never calls the native start', async () => {
    setUpPhone(ANDROID_12);
    recognizer = createRecognizer(createAudioSession());

    await Promise.allSettled([startCapture()]);

    expect(speechModule.start).not.toHaveBeenCalled();
  });
});

describe.each([
  ['rejects', () => Promise.reject(new Error('error_14'))],
  ['never answers', () => new Promise<never>(() => {})],
])('recognizer when the language check %s', (_fault, getSupportedLocales) => {
  beforeEach(() => {
    setUpPhone(ANDROID_14);
    recognizer = createRecognizer(createAudioSession());
    speechModule.getSupportedLocales.mockImplementationOnce(getSupportedLocales);
  });

  it('reports a failed check', async () => {
    expect(await advanceUntilSettled(recognizer.getReadiness())).toBe('checkFailed');
  });

  it('rejects start with failed', async () => {
    await expect(startCapture()).rejects.toMatchObject({ code: 'failed' });
  });
});
