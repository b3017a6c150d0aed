import { getScenarioLines } from '@/domain/catalog/catalog';
import { scoreLine } from '@/domain/scoring';
import type { HeardWord } from '@/domain/scoring/scoring.types';
import { DEFAULT_SETTINGS, type PracticeOptions } from '@/domain/settings/settings';

import { createPracticeState, reducePractice } from './practice-reducer';
import type { PracticeEvent, TurnResult } from './practice.types';

const LINES = getScenarioLines('cafe_order').filter(({ speaker }) => speaker === 'user');
const WORDS: HeardWord[] = [{ w: 'bonjour', confidence: 0.9 }];

const PLAY: PracticeEvent = { type: 'playRequested' };
const PAUSE: PracticeEvent = { type: 'pauseRequested' };
const NEXT: PracticeEvent = { type: 'nextRequested' };
const PREVIOUS: PracticeEvent = { type: 'previousRequested' };
const TOGGLE_LOOP: PracticeEvent = { type: 'loopToggled' };
const WINDOW_OPENED: PracticeEvent = { type: 'windowOpened' };
const GAP_ELAPSED: PracticeEvent = { type: 'gapElapsed' };
const PARTIAL: PracticeEvent = { type: 'partialReceived', words: WORDS };
const SPOKEN_TURN = createScoredEvent(WORDS);
const SILENT_TURN = createScoredEvent([]);
const TWO_SILENT_TURNS = [SILENT_TURN, GAP_ELAPSED, SILENT_TURN, GAP_ELAPSED];
const SKIP_TO_LAST_LINE = LINES.slice(1).map(() => NEXT);
const MANUAL = { advance: 'manual' } as const;

function createScoredEvent(heardWords: HeardWord[]): PracticeEvent {
  const result: TurnResult = {
    kind: 'scored',
    ...scoreLine('Bonjour', heardWords),
    recognizedText: heardWords.map(({ w }) => w).join(' '),
    heardWords,
    recordingUri: null,
  };
  return { type: 'turnFinished', result };
}

function createOptionsEvent(changes: Partial<PracticeOptions>): PracticeEvent {
  return { type: 'optionsChanged', changes };
}

/** Starts the first line, then applies `events`. */
function reduceEvents(events: PracticeEvent[], options: Partial<PracticeOptions> = {}) {
  const state = createPracticeState(LINES, { ...DEFAULT_SETTINGS, ...options }, 0);
  return [PLAY, ...events].reduce(reducePractice, state);
}

describe('a turn', () => {
  it.each<[string, PracticeEvent[]]>([
    ['playback', []],
    ['countdown', [WINDOW_OPENED]],
    ['extension', [WINDOW_OPENED, { type: 'windowExtended' }]],
    ['finalizing', [WINDOW_OPENED, { type: 'windowClosed' }]],
    ['gap', [WINDOW_OPENED, SPOKEN_TURN]],
  ])('reaches %s', (phase, events) => {
    expect(reduceEvents(events).phase).toBe(phase);
  });

  it('starts with speakAlong in simultaneous mode', () => {
    expect(reduceEvents([], { mode: 'simultaneous' }).phase).toBe('speakAlong');
  });

  it('waits for the learner in manual mode', () => {
    expect(reduceEvents([SPOKEN_TURN], MANUAL).phase).toBe('waiting');
  });

  it("starts without the previous turn's words and result", () => {
    const state = reduceEvents([WINDOW_OPENED, PARTIAL, SPOKEN_TURN, GAP_ELAPSED]);

    expect(state).toMatchObject({ lineIndex: 1, partialWords: [], result: null });
  });
});

describe('events without effect', () => {
  const POSITION: PracticeEvent = { type: 'positionChanged', positionMs: 10 };

  it.each<[string, PracticeEvent[], PracticeEvent]>([
    ['Play while running', [], PLAY],
    ['a partial result during playback', [], PARTIAL],
    ['a partial result after the turn', [SPOKEN_TURN], PARTIAL],
    ['a position within the same word', [POSITION], POSITION],
    ['the loop toggle in auto-advance', [], TOGGLE_LOOP],
    ['Play after exit', [{ type: 'exitRequested' }], PLAY],
    ['Previous after completion', [...SKIP_TO_LAST_LINE, NEXT], PREVIOUS],
  ])('returns the same state for %s', (_title, earlierEvents, event) => {
    const state = reduceEvents(earlierEvents);

    expect(reducePractice(state, event)).toBe(state);
  });
});

describe('navigation', () => {
  it('restarts the first line on Previous', () => {
    expect(reduceEvents([PREVIOUS])).toMatchObject({ lineIndex: 0, turnId: 2 });
  });

  it('advances at once on Next before the response window', () => {
    expect(reduceEvents([NEXT])).toMatchObject({ lineIndex: 1, attemptCount: 0 });
  });

  it('advances one line for repeated taps on Next in the response window', () => {
    const state = reduceEvents([WINDOW_OPENED, NEXT, NEXT, SPOKEN_TURN]);

    expect(state).toMatchObject({ lineIndex: 1, attemptCount: 1 });
  });

  it('cancels a pending Next on Pause', () => {
    expect(reduceEvents([WINDOW_OPENED, NEXT, PAUSE, PLAY, SPOKEN_TURN]).lineIndex).toBe(0);
  });

  it("completes after the last line's gap", () => {
    expect(reduceEvents([...SKIP_TO_LAST_LINE, SPOKEN_TURN, GAP_ELAPSED]).phase).toBe('completed');
  });

  it('publishes no score for a silent turn that Finish discards', () => {
    const state = reduceEvents([...SKIP_TO_LAST_LINE, WINDOW_OPENED, NEXT, SILENT_TURN]);

    expect(state).toMatchObject({ phase: 'completed', result: null });
  });
});

describe('options', () => {
  it('updates the controls but not the running turn', () => {
    const state = reduceEvents([createOptionsEvent({ speed: 1.2 })]);

    expect(state).toMatchObject({ options: { speed: 1.2 }, turnOptions: { speed: 1 } });
  });

  it('clamps values outside their range', () => {
    const state = reduceEvents([createOptionsEvent({ speed: 1.6, delaySec: 0 })]);

    expect(state.options).toMatchObject({ speed: 1.5, delaySec: 0.5 });
  });

  it('applies them to the next repetition of a looped line', () => {
    const events = [TOGGLE_LOOP, createOptionsEvent({ speed: 1.2 }), SPOKEN_TURN, GAP_ELAPSED];

    expect(reduceEvents(events, MANUAL)).toMatchObject({
      lineIndex: 0,
      turnOptions: { speed: 1.2 },
    });
  });
});

describe('the loop', () => {
  it('repeats a finished line as soon as it is switched on', () => {
    const state = reduceEvents([SPOKEN_TURN, TOGGLE_LOOP], MANUAL);

    expect(state).toMatchObject({ lineIndex: 0, phase: 'playback' });
  });

  it('stops when it is switched off during the gap', () => {
    const events = [TOGGLE_LOOP, SPOKEN_TURN, TOGGLE_LOOP, GAP_ELAPSED];

    expect(reduceEvents(events, MANUAL).phase).toBe('waiting');
  });
});

describe('consecutive silent turns', () => {
  it('pause auto-advance at the third', () => {
    expect(reduceEvents([...TWO_SILENT_TURNS, SILENT_TURN]).phase).toBe('paused');
  });

  it('pause a loop at the third', () => {
    const events = [TOGGLE_LOOP, ...TWO_SILENT_TURNS, SILENT_TURN];

    expect(reduceEvents(events, MANUAL).phase).toBe('paused');
  });

  it('do not pause manual practice', () => {
    const events = [SILENT_TURN, NEXT, SILENT_TURN, NEXT, SILENT_TURN];

    expect(reduceEvents(events, MANUAL).phase).toBe('waiting');
  });

  it('are counted from 0 after a spoken turn', () => {
    const events = [...TWO_SILENT_TURNS, SPOKEN_TURN, GAP_ELAPSED, SILENT_TURN];

    expect(reduceEvents(events).phase).toBe('gap');
  });

  it.each([PLAY, NEXT, PREVIOUS])('are counted from 0 after $type ends the pause', (event) => {
    expect(reduceEvents([...TWO_SILENT_TURNS, SILENT_TURN, event, SILENT_TURN]).phase).toBe('gap');
  });
});
