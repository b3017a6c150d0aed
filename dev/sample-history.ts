import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { getScenarioLines, SCENARIOS } from '@/domain/catalog/catalog';
import type { Level, Line } from '@/domain/catalog/catalog.types';
import { PASS_SCORE } from '@/domain/progress/pass-score';
import { scoreLine, toWordKey } from '@/domain/scoring';
import type { HeardWord } from '@/domain/scoring/scoring.types';
import { toLocalDate } from '@/domain/session/local-date';
import type { LineAttempt, Session } from '@/domain/session/session.types';
import type { Database, SqlConnection } from '@/services/database/database.types';

export const SAMPLE_HISTORY_KINDS = [
  'oneDay',
  'gaps',
  'month',
  'unscored',
  'resumable',
  'years',
] as const;
export type SampleHistoryKind = (typeof SAMPLE_HISTORY_KINDS)[number];

export interface HistoryPlan {
  /** Each session's age in days, oldest first. A day's first session is always completed. */
  sessionAges: number[];
  /** The probability, 0–1, that a session has feedback on. */
  scoredRate: number;
  /** Older sessions are unscored, which keeps a long history small enough for a browser. */
  maxScoredAge?: number;
  levels: Level[];
  /** Whether the last session is still in progress. */
  isResumable?: boolean;
}

/** Returns the ages of `sessionCount` sessions spread evenly over `dayCount` days. */
export function spreadSessions(sessionCount: number, dayCount: number): number[] {
  return Array.from({ length: sessionCount }, (_, index) =>
    Math.floor((index * dayCount) / sessionCount),
  ).reverse();
}

const PLANS: Record<SampleHistoryKind, HistoryPlan> = {
  oneDay: { sessionAges: [0], scoredRate: 1, levels: ['A2'] },
  gaps: {
    sessionAges: [27, 26, 26, 19, 18, 18, 12, 5, 5, 4, 1, 1],
    scoredRate: 0.8,
    levels: ['A2', 'B1'],
  },
  month: { sessionAges: spreadSessions(90, 38), scoredRate: 0.95, levels: ['A2', 'B1'] },
  unscored: { sessionAges: spreadSessions(14, 6), scoredRate: 0, levels: ['A2'] },
  resumable: {
    sessionAges: spreadSessions(12, 4),
    scoredRate: 1,
    levels: ['A2'],
    isResumable: true,
  },
  years: {
    sessionAges: spreadSessions(10_000, 3_000),
    scoredRate: 0.9,
    maxScoredAge: 90,
    levels: ['A2', 'B1', 'B2', 'C1'],
  },
};

const RANDOM_SEED = 1789;
const SESSIONS_PER_BATCH = 500;
const TURN_OVERHEAD_MS = 9_000;
const MAX_ERROR_LEVEL = 8;
const MAX_WORD_ERROR_RATE = 0.6;
const MISHEARD_WORDS: Record<string, string> = { deux: 'des', le: 'les', un: 'une', vous: 'vu' };

type SessionKind = Pick<Session, 'sessionType' | 'status'>;
type TurnResult = Pick<LineAttempt, 'recognizedText' | 'score' | 'wordScores'>;

const COMPLETED: SessionKind = { sessionType: 'full', status: 'completed' };
const ABANDONED: SessionKind = { sessionType: 'full', status: 'abandoned' };
const IN_PROGRESS: SessionKind = { sessionType: 'full', status: 'in_progress' };
const RETRY: SessionKind = { sessionType: 'retry', status: 'completed' };

interface GeneratorContext {
  plan: HistoryPlan;
  now: Date;
  getRandom(): number;
  createUuid(): string;
  /** Keyed by line id and error level, so that a long history needs few calls to the scorer. */
  turnResults: Map<string, TurnResult>;
}

/** Returns a Park–Miller generator of numbers in (0, 1). */
function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function pickRandom<Item>({ getRandom }: GeneratorContext, items: readonly Item[]): Item {
  const item = items[Math.floor(getRandom() * items.length)];
  if (item === undefined) throw new Error('Cannot pick from an empty array');
  return item;
}

function generateTurnResult(context: GeneratorContext, line: Line, errorLevel: number): TurnResult {
  const cacheKey = `${line.id}:${errorLevel}`;
  const cachedResult = context.turnResults.get(cacheKey);
  if (cachedResult) return cachedResult;

  const errorRate = (MAX_WORD_ERROR_RATE * errorLevel) / MAX_ERROR_LEVEL;
  const heardWords = line.displayWords.flatMap(({ text }): HeardWord[] => {
    const word = toWordKey(text);
    if (context.getRandom() >= errorRate) return [{ w: word, confidence: 0.9 }];
    if (context.getRandom() < 0.4) return [{ w: word, confidence: 0.45 }];
    const misheardWord = MISHEARD_WORDS[word];
    return misheardWord ? [{ w: misheardWord, confidence: 0.7 }] : [];
  });
  const recognizedText = heardWords.map(({ w }) => w).join(' ');
  const result = { recognizedText, ...scoreLine(line.text, heardWords) };
  context.turnResults.set(cacheKey, result);
  return result;
}

/** Errors become rarer as `skill` rises from 0 to 1; a poor turn is sometimes repeated. */
function generateScoredTurns(context: GeneratorContext, line: Line, skill: number): TurnResult[] {
  const errorLevel = Math.round((MAX_ERROR_LEVEL * (1 - skill + context.getRandom())) / 2);
  const firstTurn = generateTurnResult(context, line, errorLevel);
  const isRepeated = (firstTurn.score ?? 0) < PASS_SCORE && context.getRandom() < 0.3;
  if (!isRepeated) return [firstTurn];
  return [firstTurn, generateTurnResult(context, line, Math.floor(errorLevel / 2))];
}

function chooseSessionKind(context: GeneratorContext, sessionIndex: number): SessionKind {
  const { sessionAges, isResumable } = context.plan;
  if (isResumable && sessionIndex === sessionAges.length - 1) return IN_PROGRESS;
  if (sessionAges[sessionIndex] !== sessionAges[sessionIndex - 1]) return COMPLETED;
  return pickRandom(context, [COMPLETED, COMPLETED, ABANDONED, RETRY]);
}

/** Spaces a day's sessions evenly until 21:00 or, today, until a few minutes ago. */
function getStartTime({ plan, now }: GeneratorContext, sessionIndex: number): Date {
  const age = plan.sessionAges[sessionIndex] ?? 0;
  const firstIndex = plan.sessionAges.indexOf(age);
  const sessionCount = plan.sessionAges.lastIndexOf(age) - firstIndex + 1;
  const dayStart = startOfDay(subDays(now, age));
  const lastStart = age === 0 ? subMinutes(now, 5) : setHours(dayStart, 21);
  const spacingMs = Math.max(0, lastStart.getTime() - dayStart.getTime()) / sessionCount;
  return new Date(dayStart.getTime() + spacingMs * (sessionIndex - firstIndex + 1));
}

function generateSession(
  context: GeneratorContext,
  sessionIndex: number,
): { session: Session; attempts: LineAttempt[] } {
  const { plan, getRandom, createUuid } = context;
  const sessionId = createUuid();
  const kind = chooseSessionKind(context, sessionIndex);
  const scenario = pickRandom(
    context,
    SCENARIOS.filter(({ level }) => plan.levels.includes(level)),
  );
  const userLines = getScenarioLines(scenario.id).filter(({ speaker }) => speaker === 'user');
  const attemptedLines = kind === COMPLETED ? userLines : userLines.slice(0, 3);
  const mode = getRandom() < 0.8 ? 'delayed' : 'simultaneous';
  const speed = pickRandom(context, [0.8, 0.9, 1, 1, 1, 1.1]);
  const age = plan.sessionAges[sessionIndex] ?? 0;
  const isScored = getRandom() < plan.scoredRate && age <= (plan.maxScoredAge ?? Infinity);
  const startTime = getStartTime(context, sessionIndex);

  const attempts: LineAttempt[] = [];
  let activeMs = 0;
  let scoreSum = 0;
  for (const line of attemptedLines) {
    const turns = isScored
      ? generateScoredTurns(context, line, (sessionIndex + 1) / plan.sessionAges.length)
      : [{ recognizedText: null, score: null, wordScores: [] }];
    scoreSum += turns[turns.length - 1]?.score ?? 0;
    for (const [turnIndex, turn] of turns.entries()) {
      activeMs += Math.round(line.durationMs / speed) + TURN_OVERHEAD_MS;
      attempts.push({
        ...turn,
        id: createUuid(),
        sessionId,
        lineId: line.id,
        lineOrder: line.order,
        lineText: line.text,
        attemptNo: turnIndex + 1,
        mode,
        speed,
        delaySec: 3,
        createdAt: new Date(startTime.getTime() + activeMs).toISOString(),
      });
    }
  }

  const hasEnded = kind !== IN_PROGRESS;
  const playableLines = kind === RETRY ? attemptedLines : userLines;
  const session: Session = {
    ...kind,
    id: sessionId,
    scenarioId: scenario.id,
    scenarioTitle: scenario.title,
    scenarioCategory: scenario.category,
    startedAt: startTime.toISOString(),
    localDate: toLocalDate(startTime),
    modeAtStart: mode,
    speedAtStart: speed,
    endedAt: hasEnded ? new Date(startTime.getTime() + activeMs).toISOString() : null,
    avgScore: isScored ? scoreSum / attemptedLines.length : null,
    activeMs,
    playableLineCount: hasEnded ? playableLines.length : null,
    isFullyScored: isScored && kind.status === 'completed',
  };
  return { session, attempts };
}

function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Inserts `rows` in one statement; one transaction per attempt is too slow for a long history. */
async function insertRows<Row extends object>(
  connection: SqlConnection,
  table: 'sessions' | 'line_attempts' | 'word_scores',
  rows: Row[],
): Promise<void> {
  if (!rows[0]) return;
  const fieldNames = Object.keys(rows[0]) as (keyof Row & string)[];
  const columnList = fieldNames.map(toColumnName).join(', ');
  const valueList = fieldNames.map((_, index) => `value ->> ${index}`).join(', ');
  await connection.runAsync(
    `INSERT INTO ${table} (${columnList}) SELECT ${valueList} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => fieldNames.map((fieldName) => row[fieldName])))],
  );
}

async function insertBatch(
  connection: SqlConnection,
  context: GeneratorContext,
  sessionIndexes: number[],
): Promise<void> {
  const batch = sessionIndexes.map((sessionIndex) => generateSession(context, sessionIndex));
  const attempts = batch.flatMap((entry) => entry.attempts);
  const sessionRows = batch.map((entry) => entry.session);
  const attemptRows = attempts.map(({ wordScores, ...attempt }) => attempt);
  const wordScoreRows = attempts.flatMap((attempt) =>
    attempt.wordScores.map(({ index, expected, heard, confidence, status }) => ({
      attemptId: attempt.id,
      wordIndex: index,
      id: context.createUuid(),
      expected,
      heard,
      confidence,
      status,
    })),
  );
  await insertRows(connection, 'sessions', sessionRows);
  await insertRows(connection, 'line_attempts', attemptRows);
  await insertRows(connection, 'word_scores', wordScoreRows);
}

/** Adds the sessions of `plan`. Apart from ids, equal arguments produce equal rows. */
export async function insertPlannedHistory(
  database: Database,
  plan: HistoryPlan,
  now: Date,
  createUuid: () => string,
): Promise<void> {
  const context: GeneratorContext = {
    plan,
    now,
    getRandom: createRandomGenerator(RANDOM_SEED),
    createUuid,
    turnResults: new Map(),
  };
  const sessionIndexes = [...plan.sessionAges.keys()];
  await database.withTransaction(async (connection) => {
    for (let offset = 0; offset < sessionIndexes.length; offset += SESSIONS_PER_BATCH) {
      await insertBatch(
        connection,
        context,
        sessionIndexes.slice(offset, offset + SESSIONS_PER_BATCH),
      );
    }
  });
}

/** Ascending ids append to each index, which loads faster than random ids. */
function createAscendingUuidGenerator(baseUuid: string): () => string {
  const suffixLength = 12;
  const prefix = baseUuid.slice(0, -suffixLength);
  let counter = 0;
  return () => {
    counter += 1;
    return prefix + String(counter).padStart(suffixLength, '0');
  };
}

/** Adds a sample history that ends at `now`. Existing sessions remain. */
export function insertSampleHistory(
  database: Database,
  kind: SampleHistoryKind,
  now: Date,
): Promise<void> {
  const createUuid = createAscendingUuidGenerator(database.createUuid());
  return insertPlannedHistory(database, PLANS[kind], now, createUuid);
}
