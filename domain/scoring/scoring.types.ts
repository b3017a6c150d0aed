export type WordStatus = 'good' | 'weak' | 'missed';

export interface HeardWord {
  w: string;
  /** 0–1, or null when the recognizer reports none. */
  confidence: number | null;
}

/** The result for one expected token. */
export interface WordScore {
  index: number;
  expected: string;
  heard: string | null;
  confidence: number | null;
  status: WordStatus;
}

export interface LineScore {
  /** 0–100. */
  score: number;
  wordScores: WordScore[];
}

/** A displayed word, with the worst status among its tokens. */
export interface ScoredWord {
  text: string;
  status: WordStatus;
  /** What was heard in its position, or null when nothing was. */
  heard: string | null;
}

/** A word of the transcript; `status` is null for an extra word. */
export interface TranscriptWord {
  text: string;
  status: WordStatus | null;
}

/** Maps a pronunciation key to the spellings that have it, separated by spaces. */
export type HomophoneTable = Record<string, string>;
