import * as fc from 'fast-check';

import { getCurrentLine, isAttempt, isRunning } from '@/domain/practice/practice-selectors';
import type { PracticeEvent, PracticePhase } from '@/domain/practice/practice.types';
import { createFakeServices, type FakeServices } from '@/test/fakes';
import type { CaptureScript } from '@/test/fakes/capture.fake';
import { type PracticeHarness, startPractice } from '@/test/fakes/practice-harness';

const RUN_PARAMETERS = { seed: 1789, numRuns: 40 };
/** Longer than any running phase. */
const PHASE_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 300;

interface Simulation extends FakeServices {
  practice: PracticeHarness;
  areWritesFailing: boolean;
  /** The line id of each turn that finished while the disk was writable, by `turnId`. */
  expectedLineIds: Map<number, string>;
  /** The running phases that did not end within `PHASE_TIMEOUT_MS`. */
  stalledPhases: PracticePhase[];
}

const FAULTS = {
  call: ({ audioEnvironment }) => audioEnvironment.emitInterruption('call'),
  unplug: ({ audioEnvironment }) => audioEnvironment.emitInterruption('unplug'),
  backgrounding: ({ practice }) => practice.dispatch({ type: 'pauseRequested' }),
  microphoneLoss: ({ recognizer }) => recognizer.emitInterruption(),
  clipInterruption: ({ audioPlayer }) => audioPlayer.endClip('interrupted'),
  clipFailure: ({ audioPlayer }) => audioPlayer.endClip('failed'),
  corruptClip: ({ audioAssets, practice }) =>
    audioAssets.setCorrupt(getCurrentLine(practice.getState())),
  latePartial: ({ recognizer }) => recognizer.emitPartial([{ w: 'café', confidence: null }]),
  latePosition: ({ audioPlayer }) => audioPlayer.requests.at(-2)?.onPosition?.(900),
  diskToggle(simulation) {
    simulation.areWritesFailing = !simulation.areWritesFailing;
    simulation.databaseDriver.setWritesFailing(simulation.areWritesFailing);
  },
} satisfies Record<string, (simulation: Simulation) => void>;

type FaultName = keyof typeof FAULTS;

type Step =
  | { event: PracticeEvent }
  | { fault: FaultName }
  | { script: Partial<CaptureScript> }
  | { waitMs: number }
  | { waitUntil: 'phaseChange' };

const optionsArbitrary = fc.record({
  mode: fc.constantFrom('delayed', 'simultaneous'),
  advance: fc.constantFrom('auto', 'manual'),
  speed: fc.constantFrom(0, 1, 1.5, 9),
  delaySec: fc.constantFrom(-1, 0.5, 1, 3),
});

const errorArbitrary = fc.constantFrom(null, null, null, null, 'denied', 'busy', 'failed');

const scriptArbitrary = fc.record({
  transcript: fc.constantFrom(null, '', 'je voudrais'),
  startLatencyMs: fc.constantFrom(0, 600),
  stopLatencyMs: fc.constantFrom(0, 600),
  startError: errorArbitrary,
  stopError: errorArbitrary,
});

const eventArbitrary = fc.oneof(
  fc.constant({ type: 'playRequested' }),
  fc.constant({ type: 'nextRequested' }),
  fc.record({ type: fc.constantFrom('pauseRequested', 'previousRequested', 'loopToggled') }),
  fc.record({
    type: fc.constant('optionsChanged'),
    changes: optionsArbitrary.map(({ advance, ...changes }) => changes),
  }),
);

const faultArbitrary = fc.constantFrom(...(Object.keys(FAULTS) as FaultName[]));

const stepsArbitrary = fc.array<Step>(
  fc.oneof(
    { weight: 4, arbitrary: fc.constant({ waitUntil: 'phaseChange' }) },
    { weight: 3, arbitrary: fc.record({ waitMs: fc.constantFrom(0, 200, 400) }) },
    { weight: 4, arbitrary: fc.record({ event: eventArbitrary }) },
    { weight: 2, arbitrary: fc.record({ fault: faultArbitrary }) },
    { weight: 1, arbitrary: fc.record({ script: scriptArbitrary }) },
  ),
  { maxLength: 80, size: 'max' },
);

async function waitForPhaseChange({ practice, stalledPhases }: Simulation) {
  if (!isRunning(practice.getState())) return;
  const { phase, turnId } = practice.getState();
  for (let elapsedMs = 0; elapsedMs < PHASE_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    if (practice.getState().phase !== phase || practice.getState().turnId !== turnId) return;
  }
  stalledPhases.push(phase);
}

async function runSteps(simulation: Simulation, steps: Step[]) {
  for (const step of steps) {
    if ('event' in step) simulation.practice.dispatch(step.event);
    else if ('fault' in step) FAULTS[step.fault](simulation);
    else if ('script' in step) simulation.recognizer.setScript(step.script);
    else if ('waitMs' in step) await jest.advanceTimersByTimeAsync(step.waitMs);
    else await waitForPhaseChange(simulation);
  }
  await jest.advanceTimersByTimeAsync(0);
}

function trackFinishedTurns(simulation: Simulation) {
  simulation.practice.store.subscribe((state, previousState) => {
    const hasNewResult = isAttempt(state.result) && state.result !== previousState.result;
    // A turn that Next ends is counted without publishing its result.
    const hasFinished = hasNewResult || state.attemptCount > previousState.attemptCount;
    if (!hasFinished || simulation.areWritesFailing) return;
    simulation.expectedLineIds.set(previousState.turnId, getCurrentLine(previousState).id);
  });
}

/** Calls `checkInvariant` after each of `numRuns` random sequences of steps. */
function assertAfterSteps(
  checkInvariant: (simulation: Simulation, steps: Step[]) => Promise<void>,
) {
  const property = fc.asyncProperty(optionsArbitrary, stepsArbitrary, async (options, steps) => {
    jest.clearAllTimers();
    const services = createFakeServices();
    const practice = await startPractice(services, { ...options, lines: 'all' });
    const simulation = {
      ...services,
      practice,
      areWritesFailing: false,
      expectedLineIds: new Map(),
      stalledPhases: [],
    };
    trackFinishedTurns(simulation);

    await runSteps(simulation, steps);

    await checkInvariant(simulation, steps).finally(practice.runtime.database.close);
  });
  return fc.assert(property, RUN_PARAMETERS);
}

jest.useFakeTimers();

it.each(['audioPlayer', 'recognizer'] as const)('never overlaps two requests to %s', (service) =>
  assertAfterSteps(async (simulation) => {
    expect(simulation[service].overlapCount).toBe(0);
  }),
);

it('stops playing and listening at exit', () =>
  assertAfterSteps(async ({ practice, audioPlayer, recognizer }) => {
    practice.dispatch({ type: 'exitRequested' });

    expect(audioPlayer.isPlaying || recognizer.isCapturing).toBe(false);
  }));

it('starts nothing after exit, whatever follows', () =>
  assertAfterSteps(async (simulation, steps) => {
    const { practice, audioPlayer, recognizer } = simulation;
    const countRequests = () => audioPlayer.requests.length + recognizer.startCount;
    const requestCount = countRequests();

    practice.dispatch({ type: 'exitRequested' });
    await runSteps(simulation, steps);

    expect(countRequests()).toBe(requestCount);
  }));

it('stores each finished turn exactly once', () =>
  assertAfterSteps(async ({ practice, expectedLineIds }) => {
    const attempts = await practice.loadAttempts();

    expect(attempts.map(({ lineId }) => lineId)).toEqual([...expectedLineIds.values()].sort());
  }));

it('ends every running phase without input', () =>
  assertAfterSteps(async ({ stalledPhases }) => {
    expect(stalledPhases).toEqual([]);
  }));

it('reaches an outcome with one tap on Next per line', () =>
  assertAfterSteps(async ({ practice }) => {
    const { lines, lineIndex } = practice.getState();

    for (let index = lineIndex; index < lines.length; index += 1) {
      practice.dispatch({ type: 'nextRequested' });
      await jest.advanceTimersByTimeAsync(700);
    }

    expect(practice.getState().outcome).not.toBeNull();
  }));
