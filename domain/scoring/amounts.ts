import { spellUnit } from './abbreviations';
import { combineForms, spellDecimal, spellDigitGroup, spellInteger } from './numbers';

const CURRENCY_PATTERN = /^(?:[€$£]|eur|dollar)/;

/** Spells a decimal with its unit, which speech often puts in the middle: "un mètre vingt". */
export function spellAmount(integerText: string, fractionDigits: string, unit: string): string[] {
  const unitNames = spellUnit(unit, Number(integerText.replace(/\D/g, '')));
  const isPrice = CURRENCY_PATTERN.test(unit) && fractionDigits.length <= 2;
  return [
    ...(isPrice ? spellPrice : spellMeasure)(integerText, fractionDigits, unitNames),
    ...combineForms(spellDecimal(integerText, fractionDigits), unitNames),
  ];
}

function spellPrice(integerText: string, fractionDigits: string, unitNames: string[]): string[] {
  const wholeForms = combineForms(spellInteger(integerText), unitNames);
  const centDigits = fractionDigits.padEnd(2, '0');
  const centCounts = spellInteger(centDigits);
  const centForms = combineForms(centCounts, spellUnit('centime', Number(centDigits)));
  return [
    ...combineForms(wholeForms, centCounts),
    ...combineForms(wholeForms, ['', 'et'], centForms),
    ...(integerText === '0' ? centForms : []),
  ];
}

function spellMeasure(integerText: string, fractionDigits: string, unitNames: string[]): string[] {
  const wholeForms = combineForms(spellInteger(integerText), unitNames);
  const halfForms =
    integerText === '0'
      ? combineForms(['un demi', 'une demi'], unitNames)
      : combineForms(wholeForms, ['et demi', 'et demie']);
  return [
    ...combineForms(wholeForms, [spellDigitGroup(fractionDigits)]),
    ...(/^50*$/.test(fractionDigits) ? halfForms : []),
  ];
}
