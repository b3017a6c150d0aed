import { toCardinal, toOrdinal } from 'n2words/fr-FR';

// A function that returns an array gives every usual way to say its written form.

/** A longer digit sequence is a code, not a quantity. */
const MAX_CARDINAL_DIGIT_COUNT = 15;
const MIN_CODE_DIGIT_COUNT = 3;
const POSTCODE_DIGIT_COUNT = 5;

const FRACTION_NAMES = new Map([
  ['1/2', ['un demi', 'une demi', 'une demie', 'demi', 'demie', 'et demi', 'et demie']],
  ['1/3', ['un tiers']],
  ['2/3', ['deux tiers']],
  ['1/4', ['un quart', 'quart', 'et quart']],
  ['3/4', ['trois quarts']],
]);

/** Spells one digit group with its leading zeros: "06" is "zéro six". */
export function spellDigitGroup(digits: string): string {
  if (digits.length > MAX_CARDINAL_DIGIT_COUNT) return spellEachDigit(digits);
  return (digits.match(/0|\d+/g) ?? []).map((part) => toCardinal(part)).join(' ');
}

/** `text` is digits, with or without thousands separators: "21", "45 000", "45.000". */
export function spellInteger(text: string): string[] {
  const groups = text.split(/[ .]/);
  const digits = groups.join('');
  if (digits.length > MAX_CARDINAL_DIGIT_COUNT) return [spellEachDigit(digits)];
  return [
    ...spellCardinal(Number(digits)),
    ...(groups.length === 1 ? spellCode(digits) : spellAdjacentNumbers(groups)),
  ];
}

export function spellCardinal(value: number): string[] {
  const standardForm = toCardinal(value);
  const forms = [standardForm];
  if (value >= 1100 && value < 2000) {
    // Years and prices are also counted in hundreds: "dix-neuf cent douze", "quinze cents".
    const hundreds = toCardinal(Math.floor(value / 100));
    forms.push(standardForm.replace(/^.*cent/, `${hundreds} cent`).replace(/cent$/, 'cents'));
  }
  return forms.flatMap((form) => [
    form,
    form.replace(/\bun$/, 'une'),
    // A number that is a label has no plural: "page quatre-vingt", "chambre deux cent".
    form.replace(/(vingt|cent)s/g, '$1'),
  ]);
}

export function spellDecimal(integerText: string, fractionDigits: string): string[] {
  const significantDigits = /^\d*[1-9]/.exec(fractionDigits)?.[0];
  const endings = [
    `virgule ${spellDigitGroup(fractionDigits)}`,
    `virgule ${spellEachDigit(fractionDigits)}`,
    significantDigits ? `virgule ${spellDigitGroup(significantDigits)}` : '',
    ...(significantDigits === '5' ? ['et demi', 'et demie'] : []),
  ];
  return combineForms(spellInteger(integerText), endings);
}

/** `suffix` is what follows the digits: "er", "re", "e", "ème", "nde", or a plural of these. */
export function spellOrdinal(value: number, suffix: string): string[] {
  if (suffix.endsWith('s')) {
    return spellOrdinal(value, suffix.slice(0, -1)).map((form) => `${form}s`);
  }
  if (value === 1 && suffix.endsWith('er')) return ['premier'];
  if (value === 1 && suffix.endsWith('re')) return ['première'];
  if (value === 1) return ['premier', 'première'];
  if (value === 2 && suffix.endsWith('d')) return ['second'];
  if (value === 2 && suffix.endsWith('de')) return ['seconde'];
  if (value === 2) return ['deuxième', 'second', 'seconde'];
  return [toOrdinal(value), toOrdinal(value).replace(/^un /, '')];
}

export function spellFraction(numerator: number, denominator: number): string[] {
  const ratios = combineForms(spellCardinal(numerator), ['sur'], spellCardinal(denominator));
  if (denominator < 2) return ratios;
  const regularName = `${toCardinal(numerator)} ${toOrdinal(denominator)}${numerator > 1 ? 's' : ''}`;
  return [...(FRACTION_NAMES.get(`${numerator}/${denominator}`) ?? [regularName]), ...ratios];
}

/** Returns every phrase that takes one form from each of `parts`, in order. */
export function combineForms(...parts: string[][]): string[] {
  return parts
    .map((forms) => [...new Set(forms)])
    .reduce((phrases, forms) =>
      phrases.flatMap((phrase) => forms.map((form) => `${phrase} ${form}`.trim())),
    );
}

function spellEachDigit(digits: string): string {
  return Array.from(digits, (digit) => toCardinal(digit)).join(' ');
}

/** Phone numbers, room numbers and postcodes are said digit by digit or in groups. */
function spellCode(digits: string): string[] {
  const forms = [spellDigitGroup(digits)];
  if (digits.length >= MIN_CODE_DIGIT_COUNT) forms.push(spellEachDigit(digits));
  if (digits.length % 2 === 0) {
    forms.push((digits.match(/\d\d/g) ?? []).map(spellDigitGroup).join(' '));
  }
  if (digits.length === POSTCODE_DIGIT_COUNT) {
    forms.push([digits.slice(0, 2), digits.slice(2)].map(spellDigitGroup).join(' '));
  }
  return forms;
}

/** What looks like a thousands separator may stand between numbers: "100 200" is "cent, deux cents". */
function spellAdjacentNumbers(groups: string[]): string[] {
  const twoNumberSplits = groups
    .slice(1)
    .map((_, index) => [groups.slice(0, index + 1).join(''), groups.slice(index + 1).join('')]);
  return [groups, ...twoNumberSplits].map((numbers) => numbers.map(spellDigitGroup).join(' '));
}
