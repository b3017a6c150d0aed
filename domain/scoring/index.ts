// docs/scoring.md gives the rules, and the order in which to read these modules.
export { scoreDisplayWords, splitDisplayWords, toWordKey, trimPunctuation } from './display-words';
export { hasReachedLineEnd } from './line-end';
export { markTranscript } from './mark-transcript';
export { tokenize } from './normalization';
export { scoreLine } from './score-line';
