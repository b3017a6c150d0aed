const LANGUAGE_SWITCH = /\([a-z-]+\)/g;
const STRESS_AND_LENGTH_MARKS = /[ˈˌː\s-]/g;

const VOWELS = 'aeiouyøœəãẽõ';
const OPEN_EU_OUTSIDE_FINAL_CLOSED_SYLLABLE = new RegExp(`œ(?![^${VOWELS}]+$)`, 'g');
const O_IN_FINAL_CLOSED_SYLLABLE = new RegExp(`o(?=[^${VOWELS}]+$)`);
const SCHWA_AFTER_FIRST_SYLLABLE = new RegExp(`(?<=[${VOWELS}].*)ə`, 'g');
const I_BEFORE_VOWEL = new RegExp(`i(?=[${VOWELS}])`, 'g');
/** A last syllable with "ô", "au" (but not "aur") or "ose". */
const CLOSED_O_SPELLING = /(?:(?:ô|au(?!r))(?:[^aeiouyéèê]|qu|gu)+|os(?=e))(?:es?|ent)?$/;

/**
 * Reduces eSpeak NG's `ipa` for `word` to a key that homophones share, with one character per
 * phoneme. It merges the sounds that many speakers merge, or that eSpeak NG assigns inconsistently.
 */
export function toPronunciationKey(word: string, ipa: string): string {
  const key = ipa
    .replace(LANGUAGE_SWITCH, '')
    .replace(STRESS_AND_LENGTH_MARKS, '')
    .replace(/ɑ\u0303/g, 'ã')
    .replace(/[ɛœ]\u0303/g, 'ẽ')
    .replace(/ɔ\u0303/g, 'õ')
    .replace(/ɛ/g, 'e')
    .replace(/ɑ/g, 'a')
    .replace(/ɔ/g, 'o')
    .replace(SCHWA_AFTER_FIRST_SYLLABLE, '')
    .replace(OPEN_EU_OUTSIDE_FINAL_CLOSED_SYLLABLE, 'ø')
    .replace(/ɲ/g, 'nj')
    .replace(I_BEFORE_VOWEL, 'j')
    .replace(/jj/g, 'j')
    // eSpeak NG turns a final vowel into a glide before a silent ending: "joues", "ouïe".
    .replace(/w$/, 'u')
    .replace(/wj$/, 'wi');

  // "paume" and "pomme" differ. Spelling tells them apart more reliably than eSpeak NG, which
  // gives "code" and "codes" different vowels.
  return CLOSED_O_SPELLING.test(word) ? key : key.replace(O_IN_FINAL_CLOSED_SYLLABLE, 'ɔ');
}
