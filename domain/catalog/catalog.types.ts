export const CATEGORIES = ['job_interview', 'workplace', 'travel', 'everyday'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Ordered from easy to hard. */
export const LEVELS = ['A2', 'B1', 'B2', 'C1'] as const;
export type Level = (typeof LEVELS)[number];

export const SPEAKERS = ['narrator', 'user'] as const;
export type Speaker = (typeof SPEAKERS)[number];

/** A bundled audio file, with the values that its integrity check compares. */
export interface AudioAsset {
  /** Relative to assets/audio/. */
  audioFile: string;
  audioByteCount: number;
  audioMd5: string;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A word as displayed, with its capitals, apostrophes, hyphens and punctuation. */
export interface DisplayWord extends TimeRange {
  text: string;
  /** Whether the voice makes a liaison from this word to the next one. */
  hasLiaison: boolean;
}

export interface Line extends AudioAsset {
  id: string;
  scenarioId: string;
  /** 1-based position in the scenario. */
  order: number;
  speaker: Speaker;
  /** The display words joined by spaces; it holds no liaison marks. */
  text: string;
  /** Normalized tokens. */
  words: string[];
  durationMs: number;
  displayWords: DisplayWord[];
}

/** One audio file in which each distinct word of a scenario's user lines is spoken alone. */
interface WordTrack extends AudioAsset {
  /** Keyed by `toWordKey(displayWord.text)`. */
  ranges: Record<string, TimeRange>;
}

export interface Scenario {
  id: string;
  category: Category;
  title: string;
  level: Level;
  lineCount: number;
  version: number;
  /** An Ionicons glyph name. */
  icon: string;
  narratorRole: string;
  /** One English sentence. */
  situation: string;
  wordTrack: WordTrack;
}

/** Scenarios are sorted by category, then from easy to hard; lines by scenario, then by order. */
export interface Catalog {
  scenarios: Scenario[];
  lines: Line[];
}
