import type { Phrase } from './phrase';

const MIN_NEAR_MATCH_LETTER_COUNT = 5;

/** Whether `heard` is `expected` in the same spelling, without its accents, or as a homophone. */
export function isMatch(expected: Phrase, heard: Phrase): boolean {
  return (
    heard.spelling === expected.spelling ||
    // Accents that the recognizer did write count: "parlé" is not "parle".
    heard.spelling === expected.unaccentedSpelling ||
    heard.pronunciations.some((pronunciation) => expected.pronunciations.includes(pronunciation))
  );
}

/** Whether `expected` has at least 5 letters and `heard` is within one edit, accents aside. */
export function isNearMatch(expected: Phrase, heard: Phrase): boolean {
  return (
    expected.spelling.length >= MIN_NEAR_MATCH_LETTER_COUNT &&
    isWithinOneEdit(expected.unaccentedSpelling, heard.unaccentedSpelling)
  );
}

function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  // The edit is at the first difference: skip it in the longer string, or in both.
  const firstSuffix = first.slice(first.length >= second.length ? index + 1 : index);
  const secondSuffix = second.slice(second.length >= first.length ? index + 1 : index);
  return firstSuffix === secondSuffix;
}
