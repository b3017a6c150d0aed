import { Mutex } from 'async-mutex';

import { getScenario } from '@/domain/catalog/catalog';
import type { PracticePlan } from '@/domain/practice/practice-plan';
import { getCurrentLine } from '@/domain/practice/practice-selectors';
import type { AttemptResult, PracticeState } from '@/domain/practice/practice.types';
import { toLocalDate } from '@/domain/session/local-date';
import type { NewAttempt, NewSession } from '@/domain/session/session.types';
import { clampOptions } from '@/domain/settings/settings';
import { insertAttempt } from '@/services/database/attempt.queries';
import { endSession, insertSession } from '@/services/database/session.queries';
import type { AppRuntime } from '@/store/app-runtime';
import { filterPlayable } from '@/store/scenario-audio';

/** Queues one session's writes, so that they run in call order and are never cancelled. */
interface SessionWriter {
  sessionId: string;
  saveStart(): Promise<void>;
  saveAttempt(state: PracticeState, result: AttemptResult, activeMs: number): Promise<void>;
  saveEnd(state: PracticeState, activeMs: number): Promise<'saved' | 'deleted'>;
}

export function createSessionWriter(
  { database, audioAssets }: AppRuntime,
  plan: PracticePlan,
): SessionWriter {
  const queue = new Mutex();
  const sessionId = plan.resume?.sessionId ?? database.createUuid();
  const session = buildSession(sessionId, plan, new Date());
  let isSessionStored = plan.resume !== undefined;

  /** Runs before every attempt, so that a failure at the start does not lose later attempts. */
  async function ensureSessionStored(): Promise<void> {
    if (!isSessionStored) await insertSession(database, session);
    isSessionStored = true;
  }

  return {
    sessionId,
    saveStart: () => queue.runExclusive(ensureSessionStored),

    saveAttempt(state, result, activeMs) {
      const attempt = buildAttempt(sessionId, state, result, new Date());
      return queue.runExclusive(async () => {
        await ensureSessionStored();
        await insertAttempt(database, attempt, activeMs);
      });
    },

    saveEnd({ phase, lines }, activeMs) {
      const endedAt = new Date().toISOString();
      const userLines = lines.filter((line) => line.speaker === 'user');
      return queue.runExclusive(async () => {
        const playableLines = await filterPlayable(audioAssets, userLines);
        const playableUserLineIds = playableLines.map((line) => line.id);
        const isCompleted = phase === 'completed' && playableLines.length > 0;
        const status = isCompleted ? 'completed' : 'abandoned';
        return endSession(database, { sessionId, status, endedAt, activeMs, playableUserLineIds });
      });
    },
  };
}

function buildSession(id: string, plan: PracticePlan, now: Date): NewSession {
  const scenario = getScenario(plan.scenarioId);
  const { mode, speed, advance } = clampOptions(plan.options);
  return {
    id,
    scenarioId: scenario.id,
    scenarioTitle: scenario.title,
    scenarioCategory: scenario.category,
    sessionType: plan.lineIds ? 'retry' : 'full',
    startedAt: now.toISOString(),
    localDate: toLocalDate(now),
    modeAtStart: mode,
    speedAtStart: speed,
    advance,
  };
}

function buildAttempt(
  sessionId: string,
  state: PracticeState,
  result: AttemptResult,
  now: Date,
): NewAttempt {
  const line = getCurrentLine(state);
  const { mode, speed, delaySec } = state.turnOptions;
  const isScored = result.kind === 'scored';
  return {
    sessionId,
    lineId: line.id,
    lineOrder: line.order,
    lineText: line.text,
    mode,
    speed,
    delaySec,
    recognizedText: isScored ? result.recognizedText : null,
    score: isScored ? result.score : null,
    wordScores: isScored ? result.wordScores : [],
    createdAt: now.toISOString(),
  };
}
