import { spellUnit } from './abbreviations';
import {
  combineForms,
  spellCardinal,
  spellDecimal,
  spellDigitGroup,
  spellInteger,
} from './numbers';

const CURRENCY_PATTERN = /^(?:[€$£]|eur|dollar)/;

/** Spells a decimal with its unit, which speech often puts in the middle: "un mètre quatre-vingts". */
export function spellAmount(integerText: string, fractionDigits: string, unit: string): string[] {
  const unitNames = spellUnit(unit);
  const wholeForms = combineForms(spellInteger(integerText), unitNames);
  const isBelowOne = integerText === '0';
  const forms = [
    ...combineForms(wholeForms, [spellDigitGroup(fractionDigits)]),
    ...combineForms(spellDecimal(integerText, fractionDigits), unitNames),
  ];

  if (CURRENCY_PATTERN.test(unit) && fractionDigits.length <= 2) {
    const centCounts = spellCardinal(Number(fractionDigits.padEnd(2, '0')));
    const centForms = combineForms(centCounts, spellUnit('ct'));
    forms.push(
      ...combineForms(wholeForms, centCounts),
      ...combineForms(wholeForms, ['', 'et'], centForms),
      ...(isBelowOne ? centForms : []),
    );
  } else if (/^50*$/.test(fractionDigits)) {
    forms.push(
      ...(isBelowOne
        ? combineForms(['un demi', 'une demi'], unitNames)
        : combineForms(wholeForms, ['et demi', 'et demie'])),
    );
  }
  return forms;
}
