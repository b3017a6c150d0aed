import { ABBREVIATIONS, spellAbbreviation, UNIT_ABBREVIATIONS } from './abbreviations';
import { spellAmount } from './amounts';
import { MONTH_NAMES, spellDate, spellTime } from './dates-and-times';
import { splitTokens, TOKEN_PATTERN_SOURCE } from './normalization';
import {
  spellCardinal,
  spellDecimal,
  spellDigitGroup,
  spellFraction,
  spellInteger,
  spellOrdinal,
} from './numbers';

/** A word, number, time, amount or abbreviation, as the recognizer wrote it. */
export interface WrittenForm {
  text: string;
  /** The token sequences that the learner may have said. */
  spokenForms: string[][];
}

interface Rule {
  pattern: RegExp;
  /** Receives the capture groups of `pattern`. */
  spell: (...groups: string[]) => string[];
}

/** More tokens than a line holds. The limit bounds the lattice for very long digit sequences. */
const MAX_SPOKEN_TOKEN_COUNT = 40;

const WORD_END = "(?![\\p{L}'])";
const INTEGER = '([1-9]\\d{0,2}(?:[ .]\\d{3}(?!\\d)){1,4}|\\d+)';
/** A full stop before exactly three digits separates thousands. */
const FRACTION = '(?:,|\\.(?!\\d{3}(?!\\d)))(\\d+)';
const UNIT_WORD =
  '(?:euro|dollar|million|milliard|kilo|kilomètre|mètre|litre|degré|heure|jour|an)s?';
const UNIT = `(${UNIT_WORD}${WORD_END}|${createAlternation(UNIT_ABBREVIATIONS)})`;
const ORDINAL_SUFFIX = `((?: ?i?[eèé]me| ?i?[eè]re| ?i?er|re|n?de?|[eè])s?)${WORD_END}`;
/** 1–39, which covers centuries, districts and monarchs. */
const ROMAN_NUMERAL = '(?=[ivx])(x{0,3})(ix|iv|v?i{0,3})';
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

/** The first rule that matches applies, so a form comes before the forms that it starts with. */
const RULES: Rule[] = [
  // 14/07/2025
  createRule('(\\d\\d?)[/.-](\\d\\d?)[/.-](\\d{4})(?!\\d)', (day, month, year) =>
    spellDate(Number(day), Number(month), Number(year)),
  ),
  // 06.12.34.56.78
  createRule('(\\d\\d(?:\\.\\d\\d(?!\\d)){2,6})', (groups) => [
    groups.split('.').map(spellDigitGroup).join(' '),
  ]),
  // 3/4, 14/07
  createRule('(\\d\\d?)[/⁄](\\d\\d?)(?!\\d)', (first, second) => [
    ...spellFraction(Number(first), Number(second)),
    ...spellDate(Number(first), Number(second)),
  ]),
  // 14h30, 14 h 30, 14:30, 14 heures 30
  createRule('(\\d\\d?) ?(?:heures?|h|:) ?([0-5]\\d)(?!,?\\d| 000)', (hour, minuteDigits) =>
    spellTime(Number(hour), minuteDigits),
  ),
  // 14h
  createRule(`(\\d\\d?) ?h${WORD_END}`, (hour) => spellTime(Number(hour))),
  // 1er, 2nde, 3e
  createRule(`([1-9]\\d{0,2}(?: 000){1,3}|[1-9]\\d{0,9})${ORDINAL_SUFFIX}`, (digits, suffix) =>
    spellOrdinal(Number(digits.replace(/ /g, '')), suffix),
  ),
  // 1 mai
  createRule(`0?1(?= (?:${createAlternation(MONTH_NAMES)}))`, () => ['premier', 'un']),
  // 2,5 k
  createRule(`(\\d{1,3})[,.](\\d{1,3}) ?k${WORD_END}`, (thousands, fractionDigits) =>
    spellCardinal(Number(thousands + fractionDigits.padEnd(3, '0'))),
  ),
  // 12,50 €, 1,5 kg
  createRule(`${INTEGER}${FRACTION} ?${UNIT}`, spellAmount),
  // $12, €12.50, but not the end of 12€50
  createRule(
    `(?<!\\d ?)([€$£])${INTEGER}(?:${FRACTION})?`,
    (currency, integerText, fractionDigits = '00') =>
      spellAmount(integerText, fractionDigits, currency),
  ),
  // 3,14
  createRule(`${INTEGER}${FRACTION}`, spellDecimal),
  // 45 000
  createRule(INTEGER, spellInteger),
  // €, km, Mme
  createRule(`(${createAlternation(ABBREVIATIONS)})`, spellAbbreviation),
  // -5, 10-12
  createRule('-(?=\\d)', () => ['moins', 'à']),
  // XIXe, Ier; in lower case, "VIe" is the noun "vie".
  createRule(
    `(?!vie${WORD_END})${ROMAN_NUMERAL}(e|[eè]me|(?<=\\bi)er)${WORD_END}`,
    (tens, units, suffix) => spellOrdinal(parseRomanNumeral(tens, units), suffix),
  ),
  // XIV
  createRule(`(?=[ivx]{2})${ROMAN_NUMERAL}${WORD_END}`, (tens, units) =>
    spellCardinal(parseRomanNumeral(tens, units)),
  ),
  // Any other word is said as it is written.
  createRule(TOKEN_PATTERN_SOURCE, () => []),
];

/** Returns the form that starts at `offset`, or null at a space or punctuation. */
export function readWrittenForm(normalizedText: string, offset: number): WrittenForm | null {
  for (const { pattern, spell } of RULES) {
    pattern.lastIndex = offset;
    const match = pattern.exec(normalizedText);
    if (match) {
      const [text, ...groups] = match;
      const spokenForms = [...new Set([...spell(...groups), text])]
        .map(splitTokens)
        .filter(({ length }) => length > 0 && length <= MAX_SPOKEN_TOKEN_COUNT);
      return { text, spokenForms };
    }
  }
  return null;
}

function createRule(source: string, spell: Rule['spell']): Rule {
  return { pattern: new RegExp(source, 'uy'), spell };
}

/** Returns a pattern source that matches the longest of `literals`, but not the start of a word. */
function createAlternation(literals: string[]): string {
  return [...literals]
    .sort((first, second) => second.length - first.length)
    .map((literal) => {
      if (/\d$/.test(literal)) return `${literal}(?!\\d)`;
      if (/[a-z]$/.test(literal)) return `${literal}${WORD_END}`;
      return literal.replace(/[$+]/g, '\\$&');
    })
    .join('|');
}

function parseRomanNumeral(tens: string, units: string): number {
  return 10 * tens.length + ROMAN_UNITS.indexOf(units);
}
