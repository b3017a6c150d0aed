import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { getScenarioLines, SCENARIOS } from '@/domain/catalog/catalog';
import type { Line } from '@/domain/catalog/catalog.types';
import { PASS_SCORE } from '@/domain/progress/pass-score';
import { scoreLine, toWordKey } from '@/domain/scoring';
import type { HeardWord } from '@/domain/scoring/scoring.types';
import { toLocalDate } from '@/domain/session/local-date';
import type { LineAttempt, Session } from '@/domain/session/session.types';
import { joinWords } from '@/services/recognizer/transcript';

import { CONFUSIONS } from '../speech-script';
import type { HistoryPlan } from './plans';

const RANDOM_SEED = 1789;
const TURN_OVERHEAD_MS = 9_000;
const MAX_ERROR_LEVEL = 8;
const MAX_WORD_ERROR_RATE = 0.6;

type SessionKind = Pick<Session, 'sessionType' | 'status'>;
type AttemptScore = Pick<LineAttempt, 'recognizedText' | 'score' | 'wordScores'>;

const COMPLETED: SessionKind = { sessionType: 'full', status: 'completed' };
const ABANDONED: SessionKind = { sessionType: 'full', status: 'abandoned' };
const IN_PROGRESS: SessionKind = { sessionType: 'full', status: 'in_progress' };
const RETRY: SessionKind = { sessionType: 'retry', status: 'completed' };

export interface GeneratorContext {
  plan: HistoryPlan;
  now: Date;
  getRandom(): number;
  createUuid(): string;
  /** Keyed by line id and error level, so that a long history needs few calls to the scorer. */
  attemptScores: Map<string, AttemptScore>;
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

export function createGeneratorContext(
  plan: HistoryPlan,
  now: Date,
  createUuid: () => string,
): GeneratorContext {
  const getRandom = createRandomGenerator(RANDOM_SEED);
  return { plan, now, getRandom, createUuid, attemptScores: new Map() };
}

function pickRandom<Item>({ getRandom }: GeneratorContext, items: readonly Item[]): Item {
  const item = items[Math.floor(getRandom() * items.length)];
  if (item === undefined) throw new Error('Cannot pick from an empty array');
  return item;
}

function generateAttemptScore(
  context: GeneratorContext,
  line: Line,
  errorLevel: number,
): AttemptScore {
  const cacheKey = `${line.id}:${errorLevel}`;
  const cachedResult = context.attemptScores.get(cacheKey);
  if (cachedResult) return cachedResult;

  const errorRate = (MAX_WORD_ERROR_RATE * errorLevel) / MAX_ERROR_LEVEL;
  const heardWords = line.displayWords.flatMap(({ text }): HeardWord[] => {
    const word = toWordKey(text);
    if (context.getRandom() >= errorRate) return [{ w: word, confidence: 0.9 }];
    if (context.getRandom() < 0.4) return [{ w: word, confidence: 0.45 }];
    const misheardWord = CONFUSIONS[word];
    return misheardWord ? [{ w: misheardWord, confidence: 0.7 }] : [];
  });
  const recognizedText = joinWords(heardWords);
  const result = { recognizedText, ...scoreLine(line.text, heardWords) };
  context.attemptScores.set(cacheKey, result);
  return result;
}

/** Errors become rarer as `skill` rises from 0 to 1; a poor turn is sometimes repeated. */
function generateScoredTurns(context: GeneratorContext, line: Line, skill: number): AttemptScore[] {
  const errorLevel = Math.round((MAX_ERROR_LEVEL * (1 - skill + context.getRandom())) / 2);
  const firstTurn = generateAttemptScore(context, line, errorLevel);
  const isRepeated = (firstTurn.score ?? 0) < PASS_SCORE && context.getRandom() < 0.3;
  if (!isRepeated) return [firstTurn];
  return [firstTurn, generateAttemptScore(context, line, Math.floor(errorLevel / 2))];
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

export function generateSession(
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
    advance: kind === RETRY ? 'manual' : 'auto',
    endedAt: hasEnded ? new Date(startTime.getTime() + activeMs).toISOString() : null,
    avgScore: isScored ? scoreSum / attemptedLines.length : null,
    activeMs,
    playableLineCount: hasEnded ? playableLines.length : null,
    isFullyScored: isScored && kind.status === 'completed',
  };
  return { session, attempts };
}
