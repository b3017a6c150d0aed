import type { ScoredResult } from '@/domain/practice/practice.types';
import type * as NativeServices from '@/services/native-services';
import type { Services } from '@/services/services.types';
import { createSqlJsDriver } from '@/test/database/sql-js-driver';
import { type PracticeHarness, startPractice } from '@/test/fakes/practice-harness';
import {
  audioSimulator,
  BUNDLED_CLIP,
  deviceSimulator,
  installBundledClip,
  phone,
  setUpPhone,
  speechModule,
  speechSimulator,
  storage,
  SUPPORTED_MODELS,
} from '@/test/native';

jest.mock('@/services/database/expo-sqlite-driver', () => ({}));

// A sorted import would load the adapters before '@/test/native' replaces the native packages.
const { createNativeServices } = jest.requireActual<typeof NativeServices>(
  '@/services/native-services',
);

/** Every line resolves to the one clip in the simulated bundle. */
function createSimulatedServices(): Services {
  const services = createNativeServices();
  return {
    ...services,
    audioAssets: { resolveUri: () => services.audioAssets.resolveUri(BUNDLED_CLIP) },
    databaseDriver: createSqlJsDriver(),
  };
}

async function speakInCountdown(practice: PracticeHarness, text: string) {
  await practice.advanceToPhase('countdown');
  speechSimulator.speak(text);
}

function getNativeResources() {
  return {
    playerCount: audioSimulator.players.filter((player) => !player.isReleased).length,
    recordingCount: [...storage.files.keys()].filter((uri) => uri.endsWith('.wav')).length,
    timerCount: jest.getTimerCount(),
    isMicrophoneOpen: phone.isMicrophoneOpen,
    isSessionActive: phone.isSessionActive,
  };
}

describe.each(SUPPORTED_MODELS)('practice on the adapters of $name', (model) => {
  let services: Services;

  beforeEach(() => {
    setUpPhone(model);
    installBundledClip();
    phone.hasHeadphones = true;
    services = createSimulatedServices();
  });

  it('scores consecutive delayed turns', async () => {
    const practice = await startPractice(services);

    await speakInCountdown(practice, 'je voudrais café');
    await practice.advanceToPhase('gap');
    await speakInCountdown(practice, "un croissant s'il vous plaît");
    await practice.advanceToPhase('completed');

    expect(await practice.loadAttempts()).toMatchObject([{ score: 75 }, { score: 100 }]);
  });

  it('scores a line that the learner finishes in the extension', async () => {
    const practice = await startPractice(services, { delaySec: 0.5 });
    await speakInCountdown(practice, 'je voudrais un');
    speechSimulator.pauseSpeech();
    await practice.advanceToPhase('extension');

    speechSimulator.speak('café');
    await practice.advanceToPhase('gap');

    expect(await practice.loadAttempts()).toMatchObject([{ score: 100 }]);
  });

  it('scores words that follow the audio in simultaneous mode', async () => {
    const practice = await startPractice(services, { mode: 'simultaneous' });
    await practice.advanceToPhase('finalizing');

    speechSimulator.speak('je voudrais un café');
    await practice.advanceToPhase('gap');

    expect(await practice.loadAttempts()).toMatchObject([{ score: 100 }]);
  });

  it('scores silence as 0', async () => {
    const practice = await startPractice(services);

    await practice.advanceToPhase('gap');

    expect(await practice.loadAttempts()).toMatchObject([{ score: 0, recognizedText: '' }]);
  });

  it('never starts the recognizer without on-device French', async () => {
    phone.isFrenchInstalled = false;
    const practice = await startPractice(services);

    await practice.advanceToPhase('gap');

    expect(speechModule.start).not.toHaveBeenCalled();
  });

  it.each([5, 100, 300])('scores the turn after taps that are %p ms apart', async (intervalMs) => {
    const practice = await startPractice(services, { mode: 'simultaneous' });
    for (const type of ['nextRequested', 'pauseRequested', 'previousRequested'] as const) {
      await jest.advanceTimersByTimeAsync(intervalMs);
      practice.dispatch({ type });
    }

    await practice.advanceToPhase('finalizing');
    speechSimulator.speak('je voudrais un café');
    await practice.advanceToPhase('gap');

    expect(await practice.loadAttempts()).toMatchObject([{ score: 100 }]);
  });

  it.each([
    ['a call', () => (phone.isCallActive = true)],
    ['an unplug', () => deviceSimulator.unplugHeadphones()],
  ])('pauses the countdown on %s', async (_cause, interruptPractice) => {
    const practice = await startPractice(services);
    await speakInCountdown(practice, 'je');

    interruptPractice();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(practice.getState()).toMatchObject({ phase: 'paused', attemptCount: 0 });
  });

  it("keeps the learner's recording while the result is shown", async () => {
    const practice = await startPractice(services, { advance: 'manual' });
    await speakInCountdown(practice, 'je voudrais un café');

    await practice.advanceToPhase('waiting');

    const { recordingUri } = practice.getState().result as ScoredResult;
    expect([...storage.files.keys()]).toContain(recordingUri);
  });

  it.each([0, 5, 100, 1000, 4000])(
    'releases every native resource on unmounting %p ms into a turn',
    async (elapsedMs) => {
      const practice = await startPractice(services, { mode: 'simultaneous' });
      await jest.advanceTimersByTimeAsync(elapsedMs);

      practice.unmount();
      await jest.advanceTimersByTimeAsync(2000);

      expect(getNativeResources()).toEqual({
        playerCount: 0,
        recordingCount: 0,
        timerCount: 0,
        isMicrophoneOpen: false,
        isSessionActive: false,
      });
    },
  );

  it('holds no more native resources after each loop repetition', async () => {
    const practice = await startPractice(services, { advance: 'manual', speed: 1.5 });
    await practice.sendEvent({ type: 'loopToggled' });
    const snapshots = [];

    while (snapshots.length < 3) {
      await speakInCountdown(practice, 'je voudrais un café');
      await practice.advanceToPhase('gap');
      snapshots.push(getNativeResources());
    }

    expect(snapshots).toEqual(Array(3).fill(snapshots[0]));
  });
});
