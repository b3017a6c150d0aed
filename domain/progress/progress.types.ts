import type { Category, Scenario } from '@/domain/catalog/catalog.types';
import type { PracticeOptions } from '@/domain/settings/settings';

// In these types, dates are device-local days (yyyy-MM-dd) and scores are integers, 0–100.

export interface Streak {
  /** Consecutive days with a completed session, ending today or yesterday. */
  dayCount: number;
  includesToday: boolean;
}

export interface WeakWord {
  /** `toWordKey` of the display word, which indexes the scenario's word track. */
  wordKey: string;
  /** The display word without surrounding punctuation. */
  text: string;
  status: 'weak' | 'missed';
  /** What was heard in its position, or null when nothing was. */
  heard: string | null;
  lineId: string;
}

/** `lineId` names a user line of the current catalogue that contains the word. */
export interface RecentWeakWord extends WeakWord {
  scenarioId: string;
}

/** The sessions of one day that has at least one attempt. */
export interface DayTotals {
  localDate: string;
  averageScore: number | null;
  activeMs: number;
  completedCount: number;
}

export interface WeekDay {
  localDate: string;
  hasCompletedSession: boolean;
  isToday: boolean;
}

export interface DailyScore {
  localDate: string;
  /** Null on a day without a scored session. */
  averageScore: number | null;
  hasPractice: boolean;
}

export interface WeeklyMinutes {
  /** A Monday. */
  weekStartDate: string;
  minutes: number;
}

export interface CategoryBest {
  category: Category;
  bestScore: number | null;
}

export interface Progress {
  /** False selects the empty state. */
  hasCompletedSession: boolean;
  streak: Streak;
  /** Monday to Sunday of the current week. */
  weekDays: WeekDay[];
  /** 30 days, ending today. */
  dailyScores: DailyScore[];
  /** Six weeks, ending with the current one. */
  weeklyMinutes: WeeklyMinutes[];
  categoryBests: CategoryBest[];
  weakWords: RecentWeakWord[];
}

export interface ScenarioStats {
  bestScore: number | null;
  lastPractisedDate: string;
}

/** A day on which at least one full session of a scenario was completed. */
export interface CompletionDay {
  scenarioId: string;
  localDate: string;
  lowestScore: number | null;
}

/** A full session in progress, with the line order and options of its latest attempt. */
export interface InterruptedSession extends PracticeOptions {
  sessionId: string;
  scenarioId: string;
  /** ISO 8601, UTC. */
  startedAt: string;
  activeMs: number;
  lastLineOrder: number;
}

export interface ResumeOffer {
  kind: 'resume';
  scenario: Scenario;
  sessionId: string;
  activeMs: number;
  nextLineOrder: number;
  /** The options of the latest attempt. */
  options: PracticeOptions;
}

export interface ReviewOffer {
  kind: 'review';
  scenario: Scenario;
  /** 0 when due today; negative when offered early because no new scenario remains. */
  overdueDayCount: number;
}

export interface NewScenarioOffer {
  kind: 'new';
  scenario: Scenario;
}

export type UpNext = ResumeOffer | ReviewOffer | NewScenarioOffer;

export interface ScenarioOverview {
  /** Has no entry for a scenario that was never practised. */
  statsByScenarioId: Record<string, ScenarioStats>;
  damagedScenarioIds: string[];
  /** Null only when every scenario is damaged. */
  upNext: UpNext | null;
}
