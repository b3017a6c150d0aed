import { createFakeServices, type FakeServices } from '@/test/fakes';
import {
  NARRATOR_LINE,
  NEXT_USER_LINE,
  startPractice,
  USER_LINE,
} from '@/test/fakes/practice-harness';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  services = createFakeServices();
});

function getPlayedLines() {
  return services.audioPlayer.requests.map(({ line }) => line);
}

describe('playback', () => {
  it.each([
    [1.5, 1.5],
    [1.6, 1.5],
    [0.1, 0.5],
  ])('plays a requested speed of %p at %p', async (speed, expectedSpeed) => {
    const practice = await startPractice(services, { speed, lines: [NARRATOR_LINE] });

    const elapsedMs = await practice.advanceToPhase('gap');

    expect(elapsedMs).toBe(Math.round(NARRATOR_LINE.durationMs / expectedSpeed));
  });

  it('counts a word as spoken when the voice reaches it', async () => {
    const practice = await startPractice(services, { speed: 0.5 });

    await jest.advanceTimersByTimeAsync(2 * USER_LINE.displayWords[1]!.startMs + 50);

    expect(practice.getState().spokenWordCount).toBe(2);
  });
});

describe('simultaneous mode', () => {
  it('starts the audio when the microphone is open', async () => {
    services.recognizer.setScript({ startLatencyMs: 400 });
    const practice = await startPractice(services, { mode: 'simultaneous' });

    expect(await practice.advanceToPhase('finalizing')).toBe(400 + USER_LINE.durationMs);
  });

  it('ends the capture 0.5 s after the audio, whatever the delay', async () => {
    const practice = await startPractice(services, { mode: 'simultaneous', delaySec: 10 });

    expect(await practice.advanceToPhase('gap')).toBe(USER_LINE.durationMs + 500);
  });
});

describe('advancing', () => {
  it('starts the next line 1 s after the capture ends', async () => {
    const practice = await startPractice(services);
    await practice.advanceToPhase('gap');

    expect(await practice.advanceToPhase('playback')).toBe(1000);
  });

  it('plays nothing further in manual mode', async () => {
    await startPractice(services, { advance: 'manual' });

    await jest.runAllTimersAsync();

    expect(getPlayedLines()).toEqual([USER_LINE]);
  });

  it('repeats a line until the loop is switched off', async () => {
    const practice = await startPractice(services, { advance: 'manual' });
    await practice.sendEvent({ type: 'loopToggled' });
    await practice.advanceToPhase('gap');
    await practice.advanceToPhase('playback');

    await practice.sendEvent({ type: 'loopToggled' });
    await practice.advanceToPhase('waiting');
    await practice.sendEvent({ type: 'nextRequested' });

    expect(getPlayedLines()).toEqual([USER_LINE, USER_LINE, NEXT_USER_LINE]);
  });

  it('pauses after three consecutive captures without speech', async () => {
    services.recognizer.setScript({ transcript: '' });
    const practice = await startPractice(services, { lines: 'all' });

    await jest.runAllTimersAsync();

    expect(practice.getState()).toMatchObject({ phase: 'paused', attemptCount: 3 });
  });
});

describe('a change of options', () => {
  const changes = { mode: 'simultaneous', speed: 1.5, delaySec: 1 } as const;

  it("keeps the current line's timing", async () => {
    const practice = await startPractice(services);

    await practice.sendEvent({ type: 'optionsChanged', changes });

    expect(await practice.advanceToPhase('gap')).toBe(USER_LINE.durationMs + 3000);
  });

  it('applies from the next line', async () => {
    const practice = await startPractice(services);

    await practice.sendEvent({ type: 'optionsChanged', changes });
    await practice.advanceToPhase('completed');

    expect(await practice.loadAttempts()).toMatchObject([
      { mode: 'delayed', speed: 1, delaySec: 3 },
      changes,
    ]);
  });
});

describe.each(['delayed', 'simultaneous'] as const)('rapid taps in %s mode', (mode) => {
  const TAPS = ['nextRequested', 'previousRequested', 'pauseRequested', 'playRequested'] as const;

  it.each([0, 30, 150, 1500])('never overlap clips or captures %p ms apart', async (intervalMs) => {
    services.recognizer.setScript({ startLatencyMs: 100, stopLatencyMs: 100 });
    const practice = await startPractice(services, { mode });

    for (const type of [...TAPS, ...TAPS]) {
      practice.dispatch({ type });
      await jest.advanceTimersByTimeAsync(intervalMs);
    }

    expect([services.audioPlayer.overlapCount, services.recognizer.overlapCount]).toEqual([0, 0]);
  });

  it('play only the line that the last tap of a tick selects', async () => {
    const practice = await startPractice(services, { mode });

    TAPS.forEach((type) => practice.dispatch({ type }));
    await practice.sendEvent({ type: 'nextRequested' });

    expect(getPlayedLines()).toEqual([USER_LINE, NEXT_USER_LINE]);
  });
});
