import type { Category } from '@/domain/catalog/catalog.types';
import type { WordScore } from '@/domain/scoring/scoring.types';
import type { AdvanceStyle, PracticeMode } from '@/domain/settings/settings';

export type SessionStatus = 'in_progress' | 'completed' | 'abandoned';

/** A `retry` session practises a subset of a scenario's lines. */
type SessionType = 'full' | 'retry';

/** The fields that are known when a session starts. */
export interface NewSession {
  id: string;
  scenarioId: string;
  /** Copied from the catalogue, so that history outlives a changed or removed scenario. */
  scenarioTitle: string;
  scenarioCategory: Category;
  sessionType: SessionType;
  /** ISO 8601, UTC. */
  startedAt: string;
  /** The device-local day of `startedAt`, as yyyy-MM-dd. */
  localDate: string;
  modeAtStart: PracticeMode;
  speedAtStart: number;
  advance: AdvanceStyle;
}

export interface Session extends NewSession {
  status: SessionStatus;
  endedAt: string | null;
  /** The mean of each line's last score, rounded to an integer; null when no line was scored. */
  avgScore: number | null;
  activeMs: number;
  /** The number of playable user lines; null unless the learner finished or left the session. */
  playableLineCount: number | null;
  /** Whether every playable user line was scored; set at completion. */
  isFullyScored: boolean;
}

/** The fields that are known when a turn ends. */
export interface NewAttempt {
  sessionId: string;
  lineId: string;
  /** Copied from the catalogue, as is `lineText`. */
  lineOrder: number;
  lineText: string;
  mode: PracticeMode;
  speed: number;
  delaySec: number;
  /** Null when unscored; empty when no speech was detected. */
  recognizedText: string | null;
  score: number | null;
  /** Empty when unscored. */
  wordScores: WordScore[];
  /** ISO 8601, UTC. */
  createdAt: string;
}

export interface LineAttempt extends NewAttempt {
  id: string;
  /** 1-based, per line within the session. */
  attemptNo: number;
}
