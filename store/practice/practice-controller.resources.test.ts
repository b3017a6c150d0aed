import { createFakeServices, type FakeServices } from '@/test/fakes';
import { startPractice } from '@/test/fakes/practice-harness';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  services = createFakeServices();
});

function countResources() {
  const { audioPlayer, audioEnvironment, recognizer } = services;
  return {
    clipCount: Number(audioPlayer.isPlaying) + audioPlayer.overlapCount,
    captureCount: Number(recognizer.isCapturing) + recognizer.overlapCount,
    listenerCount: audioEnvironment.listenerCount + recognizer.listenerCount,
    timerCount: jest.getTimerCount(),
  };
}

it('holds the same resources in each of 500 loop repetitions', async () => {
  const practice = await startPractice(services, { advance: 'manual', delaySec: 0.5, speed: 1.5 });
  await practice.sendEvent({ type: 'loopToggled' });
  const initialCounts = countResources();

  while (practice.getState().attemptCount < 500) {
    await jest.advanceTimersByTimeAsync(1500);
    await practice.advanceToPhase('playback');

    expect(countResources()).toEqual(initialCounts);
  }
});

describe.each(['playback', 'countdown', 'extension', 'gap'] as const)(
  'unmounting in %s',
  (phase) => {
    beforeEach(async () => {
      const practice = await startPractice(services, { delaySec: 0.5 });
      await practice.advanceToPhase(phase);
      practice.unmount();
      await jest.advanceTimersByTimeAsync(0);
    });

    it('releases every resource', () => {
      expect(countResources()).toEqual({
        clipCount: 0,
        captureCount: 0,
        listenerCount: 0,
        timerCount: 0,
      });
    });

    it('releases the audio session', () => {
      expect(services.audioPlayer.isSessionActive).toBe(false);
    });

    it('leaves no recording', () => {
      expect(services.recognizer.hasRecording).toBe(false);
    });
  },
);
