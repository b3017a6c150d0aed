import {
  advanceUntilSettled,
  ANDROID_14,
  audioFocusSimulator,
  IOS_18,
  phone,
  setUpPhone,
} from '@/test/native';

import { createAudioSession } from './audio-session.service';

let session: ReturnType<typeof createAudioSession>;

beforeEach(() => {
  session = createAudioSession();
});

describe.each([IOS_18, ANDROID_14])('audio session on $os', (model) => {
  beforeEach(() => setUpPhone(model));

  it('does not touch a session that it never activated', async () => {
    await advanceUntilSettled(session.deactivate());

    expect(phone.sessionChangeCount).toBe(0);
  });

  it('ends inactive when deactivation overlaps activation', async () => {
    await advanceUntilSettled(Promise.all([session.activate(), session.deactivate()]));

    expect(phone.isSessionActive).toBe(false);
  });

  it('ends active when activation overlaps deactivation', async () => {
    await advanceUntilSettled(session.activate());
    void session.deactivate();
    await jest.advanceTimersByTimeAsync(1);

    await advanceUntilSettled(session.activate());

    expect(phone.isSessionActive).toBe(true);
  });

  it.each(['activate', 'deactivate'] as const)(
    'changes nothing on %s during a capture',
    async (method) => {
      await advanceUntilSettled(session.beginCapture());
      const { sessionChangeCount } = phone;

      await advanceUntilSettled(session[method]());

      expect(phone.sessionChangeCount).toBe(sessionChangeCount);
    },
  );

  it('stays active after a capture', async () => {
    await advanceUntilSettled(session.beginCapture());

    await advanceUntilSettled(session.endCapture());

    expect(phone.isSessionActive).toBe(true);
  });

  it('applies a deferred deactivation when the capture ends', async () => {
    await advanceUntilSettled(session.beginCapture());
    await advanceUntilSettled(session.deactivate());

    await advanceUntilSettled(session.endCapture());

    expect(phone.isSessionActive).toBe(false);
  });

  it('cancels a deferred deactivation when playback resumes', async () => {
    await advanceUntilSettled(session.beginCapture());
    await advanceUntilSettled(session.deactivate());
    await advanceUntilSettled(session.activate());

    await advanceUntilSettled(session.endCapture());

    expect(phone.isSessionActive).toBe(true);
  });
});

describe('audio session during a capture', () => {
  it("pauses another Android app's audio", async () => {
    setUpPhone(ANDROID_14);
    audioFocusSimulator.startOtherApp();

    await advanceUntilSettled(session.beginCapture());

    expect(audioFocusSimulator.isOtherAppPlaying).toBe(false);
  });

  it('allows haptics on iOS', async () => {
    setUpPhone(IOS_18);

    await advanceUntilSettled(session.beginCapture());

    expect(phone.allowsHapticsDuringRecording).toBe(true);
  });
});

describe('audio session when iOS refuses', () => {
  beforeEach(() => setUpPhone(IOS_18));

  it('activates on the next attempt', async () => {
    phone.isCallActive = true;
    await advanceUntilSettled(Promise.allSettled([session.activate()]));
    phone.isCallActive = false;

    await advanceUntilSettled(session.activate());

    expect(phone.isSessionActive).toBe(true);
  });

  it('does not reject a deactivation', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await advanceUntilSettled(session.activate());
    phone.isCallActive = true;

    await expect(advanceUntilSettled(session.deactivate())).resolves.toBeUndefined();
  });
});
