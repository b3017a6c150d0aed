import { createFakeServices, type FakeServices } from '@/test/fakes';
import { startPractice, USER_LINE } from '@/test/fakes/practice-harness';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  services = createFakeServices();
});

describe('countdown', () => {
  it('keeps the microphone closed while the model plays', async () => {
    await startPractice(services);

    await jest.advanceTimersByTimeAsync(USER_LINE.durationMs - 1);

    expect(services.recognizer.startCount).toBe(0);
  });

  it('starts when the microphone is open', async () => {
    services.recognizer.setScript({ startLatencyMs: 400 });
    const practice = await startPractice(services);

    expect(await practice.advanceToPhase('countdown')).toBe(USER_LINE.durationMs + 400);
  });

  it.each([
    [3, 3000],
    [0, 500],
    [60, 10_000],
  ])('lasts for delaySec=%p exactly %p ms', async (delaySec, expectedMs) => {
    services.recognizer.setScript({ startLatencyMs: 400, wordIntervalMs: 100 });
    const practice = await startPractice(services, { delaySec });
    await practice.advanceToPhase('countdown');

    expect(await practice.advanceToPhase('gap')).toBe(expectedMs);
  });
});

describe('extension with capture', () => {
  it("ends at the line's last word", async () => {
    services.recognizer.setScript({ wordIntervalMs: 430 });
    const practice = await startPractice(services, { delaySec: 0.5 });
    await practice.advanceToPhase('countdown');

    expect(await practice.advanceToPhase('gap')).toBe(4 * 430);
  });

  it('ends 1.5 s after the latest word of an unfinished line', async () => {
    services.recognizer.setScript({ transcript: 'je voudrais', wordIntervalMs: 430 });
    const practice = await startPractice(services, { delaySec: 0.5 });
    await practice.advanceToPhase('countdown');

    expect(await practice.advanceToPhase('gap')).toBe(2 * 430 + 1500);
  });

  it('lasts 1.5 s when no word has arrived', async () => {
    services.recognizer.setScript({ transcript: '' });
    const practice = await startPractice(services);
    await practice.advanceToPhase('extension');

    expect(await practice.advanceToPhase('gap')).toBe(1500);
  });

  it('is not prolonged by a repeated partial result', async () => {
    services.recognizer.setScript({ transcript: 'je' });
    const practice = await startPractice(services);
    await practice.advanceToPhase('extension');
    await jest.advanceTimersByTimeAsync(1000);

    services.recognizer.emitPartial([{ w: 'je', confidence: 0.9 }]);

    expect(await practice.advanceToPhase('gap')).toBe(500);
  });

  it.each([
    ['3 s', 1.5, 3000],
    ['twice the playback time', 0.5, 4 * USER_LINE.durationMs],
  ])('is capped at %s at speed %p', async (_limit, speed, expectedMs) => {
    services.recognizer.setScript({ transcript: 'euh '.repeat(100) });
    const practice = await startPractice(services, { speed });
    await practice.advanceToPhase('extension');

    expect(await practice.advanceToPhase('gap')).toBe(expectedMs);
  });
});

describe.each([
  ['feedback off', false],
  ['a busy microphone', true],
])('window with %s', (_cause, feedbackEnabled) => {
  it.each([
    ['playback time', 0.5, 2 * USER_LINE.durationMs],
    ['delay', 5, 5000],
  ])('lasts the %s when that is longer', async (_duration, delaySec, expectedMs) => {
    services.recognizer.setScript({ startError: 'busy' });
    const practice = await startPractice(services, { feedbackEnabled, delaySec, speed: 0.5 });
    await practice.advanceToPhase('countdown');

    expect(await practice.advanceToPhase('gap')).toBe(expectedMs);
  });
});

describe.each(['countdown', 'extension'] as const)('Next during the %s', (phase) => {
  async function tapNextInPhase(feedbackEnabled: boolean) {
    const practice = await startPractice(services, { feedbackEnabled, delaySec: 0.5, speed: 0.5 });
    await practice.advanceToPhase(phase);
    await jest.advanceTimersByTimeAsync(400);
    await practice.sendEvent({ type: 'nextRequested' });
    return practice;
  }

  it('advances without a gap', async () => {
    services.recognizer.setScript({ transcript: 'je voudrais' });

    const practice = await tapNextInPhase(true);

    expect(practice.getState()).toMatchObject({ lineIndex: 1, phase: 'playback' });
  });

  it.each([
    ['stores the words heard so far', { transcript: 'je voudrais' }, [{ score: 50 }]],
    ['discards a silent turn', { transcript: '' }, []],
    ['discards a failed capture without words', { transcript: '', stopError: 'failed' }, []],
    [
      'stores a failed capture with words',
      { transcript: 'je', stopError: 'failed' },
      [{ score: null }],
    ],
    ['stores a turn whose microphone never opened', { startError: 'denied' }, [{ score: null }]],
  ] as const)('%s', async (_title, script, expectedAttempts) => {
    services.recognizer.setScript(script);

    const practice = await tapNextInPhase(true);

    expect(await practice.loadAttempts()).toMatchObject(expectedAttempts);
  });

  it('stores the turn with feedback off', async () => {
    const practice = await tapNextInPhase(false);

    expect(await practice.loadAttempts()).toMatchObject([{ score: null }]);
  });
});

it.each([
  ['stores the words heard so far', 'je voudrais', [{ score: 50 }]],
  ['discards a turn without words', '', []],
])('Next while speaking along %s', async (_title, transcript, expectedAttempts) => {
  services.recognizer.setScript({ transcript });
  const practice = await startPractice(services, { mode: 'simultaneous', speed: 0.5 });
  await jest.advanceTimersByTimeAsync(1000);

  await practice.sendEvent({ type: 'nextRequested' });

  expect(await practice.loadAttempts()).toMatchObject(expectedAttempts);
});
