import { findLine } from '@/domain/catalog/catalog';
import type { Line } from '@/domain/catalog/catalog.types';
import type { PracticePlan } from '@/domain/practice/practice-plan';
import type { PracticeEvent, PracticePhase } from '@/domain/practice/practice.types';
import {
  DEFAULT_SETTINGS,
  pickPracticeOptions,
  type PracticeOptions,
} from '@/domain/settings/settings';
import { selectSessionAttempts } from '@/services/database/attempt-rows';
import type { Services } from '@/services/services.types';
import { openRuntime } from '@/store/app-runtime';
import { createPracticeController } from '@/store/practice/practice-controller';
import { getSession } from '@/test/database/test-database';

const PHASE_TIMEOUT_MS = 300_000;

export const SCENARIO_ID = 'cafe_order';
export const NARRATOR_LINE = findLine('cafe_order_01')!;
/** "Je voudrais un café." */
export const USER_LINE = findLine('cafe_order_02')!;
export const NEXT_USER_LINE = findLine('cafe_order_04')!;

interface PracticeSetup extends Partial<PracticeOptions>, Pick<PracticePlan, 'resume'> {
  /** `all` starts a full session. The default is `USER_LINE`, then `NEXT_USER_LINE`. */
  lines?: Line[] | 'all';
  /** The default is true. */
  feedbackEnabled?: boolean;
}

export type PracticeHarness = Awaited<ReturnType<typeof startPractice>>;

/** Launches a runtime on `services` and starts the first turn. It needs Jest's fake timers. */
export async function startPractice(services: Services, setup: PracticeSetup = {}) {
  const { lines = [USER_LINE, NEXT_USER_LINE], feedbackEnabled = true, resume, ...options } = setup;
  const runtime = await openRuntime(services);
  runtime.settingsStore.getState().updateSettings({ feedbackEnabled });
  const { sessionId, store, dispatch, start } = createPracticeController(runtime, {
    scenarioId: SCENARIO_ID,
    options: { ...pickPracticeOptions(DEFAULT_SETTINGS), ...options },
    lineIds: lines === 'all' ? undefined : lines.map((line) => line.id),
    resume,
  });
  const unmount = start();
  await jest.advanceTimersByTimeAsync(0);

  return {
    runtime,
    store,
    dispatch,
    unmount,
    getState: store.getState,
    loadSession: () => getSession(runtime.database, sessionId),
    loadAttempts: () =>
      runtime.database.withConnection((connection) => selectSessionAttempts(connection, sessionId)),

    /** Dispatches `event` and runs the effects that take no time. */
    async sendEvent(event: PracticeEvent) {
      dispatch(event);
      await jest.advanceTimersByTimeAsync(0);
    },

    /** Advances the timers until `phase` starts, and returns the elapsed milliseconds. */
    async advanceToPhase(phase: PracticePhase) {
      const startMs = performance.now();
      while (store.getState().phase !== phase) {
        if (jest.getTimerCount() === 0 || performance.now() - startMs > PHASE_TIMEOUT_MS) {
          throw new Error(`Phase not reached: expected=${phase}, actual=${store.getState().phase}`);
        }
        await jest.advanceTimersToNextTimerAsync();
      }
      return performance.now() - startMs;
    },
  };
}
