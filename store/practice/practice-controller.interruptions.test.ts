import { createFakeServices, type FakeServices } from '@/test/fakes';
import { type PracticeHarness, startPractice } from '@/test/fakes/practice-harness';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  services = createFakeServices();
});

const INTERRUPTIONS: [string, (practice: PracticeHarness) => void][] = [
  ['Pause or backgrounding', (practice) => practice.dispatch({ type: 'pauseRequested' })],
  ['a call', () => services.audioEnvironment.emitInterruption('call')],
  ['an unplug', () => services.audioEnvironment.emitInterruption('unplug')],
  ['the loss of the microphone', () => services.recognizer.emitInterruption()],
];

describe.each([
  { mode: 'delayed', phase: 'playback', attemptCount: 0 },
  { mode: 'delayed', phase: 'countdown', attemptCount: 0 },
  { mode: 'delayed', phase: 'extension', attemptCount: 0 },
  { mode: 'delayed', phase: 'finalizing', attemptCount: 0 },
  { mode: 'delayed', phase: 'gap', attemptCount: 1 },
  { mode: 'delayed', phase: 'waiting', attemptCount: 1 },
  { mode: 'simultaneous', phase: 'speakAlong', attemptCount: 0 },
  { mode: 'simultaneous', phase: 'finalizing', attemptCount: 0 },
] as const)('$phase in $mode mode', ({ mode, phase, attemptCount }) => {
  let practice: PracticeHarness;

  beforeEach(async () => {
    services.recognizer.setScript({ transcript: 'je voudrais', stopLatencyMs: 200 });
    const advance = phase === 'waiting' ? 'manual' : 'auto';
    practice = await startPractice(services, { mode, advance });
    await practice.advanceToPhase(phase);
  });

  it.each(INTERRUPTIONS)('stays paused after %s', async (_cause, interruptPractice) => {
    interruptPractice(practice);
    await jest.runAllTimersAsync();

    expect(practice.getState()).toMatchObject({ phase: 'paused', lineIndex: 0 });
  });

  it.each(['pauseRequested', 'exitRequested'] as const)('stops all audio at once on %s', (type) => {
    practice.dispatch({ type });

    expect(services.audioPlayer.isPlaying).toBe(false);
    expect(services.recognizer.isCapturing).toBe(false);
  });

  it.each(['pauseRequested', 'previousRequested', 'exitRequested'] as const)(
    'stores only finished turns after %s',
    async (type) => {
      practice.dispatch({ type });
      await jest.advanceTimersByTimeAsync(1000);

      expect(await practice.loadAttempts()).toHaveLength(attemptCount);
    },
  );

  it('restarts the line on Play after a pause', async () => {
    await practice.sendEvent({ type: 'pauseRequested' });

    await practice.sendEvent({ type: 'playRequested' });

    const [firstRequest, secondRequest] = services.audioPlayer.requests;
    expect(secondRequest?.uri).toBe(firstRequest?.uri);
  });
});

describe.each(['delayed', 'simultaneous'] as const)('%s mode', (mode) => {
  it.each(['interrupted', 'aborted'] as const)('pauses when the clip is %s', async (outcome) => {
    const practice = await startPractice(services, { mode });

    services.audioPlayer.endClip(outcome);
    await jest.runAllTimersAsync();

    expect(practice.getState()).toMatchObject({ phase: 'paused', result: null });
  });

  it('reports no problem when a pause aborts the opening of the microphone', async () => {
    services.recognizer.setScript({ startLatencyMs: 4000 });
    const practice = await startPractice(services, { mode });
    await jest.advanceTimersByTimeAsync(3000);

    await practice.sendEvent({ type: 'pauseRequested' });
    await jest.runAllTimersAsync();

    expect(practice.getState()).toMatchObject({ phase: 'paused', captureProblem: null });
  });
});
