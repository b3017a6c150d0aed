import { combineForms, spellCardinal, spellInteger } from './numbers';

export const MONTH_NAMES = [
  'janvier',
  'février',
  'mars',
  'avril',
  'mai',
  'juin',
  'juillet',
  'août',
  'septembre',
  'octobre',
  'novembre',
  'décembre',
];

const HOUR_NAMES: Record<number, string[]> = { 0: ['minuit'], 12: ['midi'], 24: ['minuit'] };

const MINUTES_PAST_HOUR: Record<string, string[]> = {
  '00': [''],
  15: ['et quart', 'un quart'],
  30: ['et demie', 'et demi'],
  45: ['trois quarts'],
};

const MINUTES_TO_NEXT_HOUR: Record<string, string[]> = {
  35: ['moins vingt-cinq'],
  40: ['moins vingt'],
  45: ['moins le quart', 'moins un quart'],
  50: ['moins dix'],
  55: ['moins cinq'],
};

/** "7h45" is "sept heures quarante-cinq", "sept heures trois quarts" or "huit heures moins le quart". */
export function spellTime(hour: number, minuteDigits = '00'): string[] {
  const minuteForms = [
    ...combineForms(spellInteger(minuteDigits), ['', 'minutes']),
    ...(MINUTES_PAST_HOUR[minuteDigits] ?? []),
  ];
  const nextHourForms = [...spellHour(hour + 1), ...(hour === 12 ? spellHour(1) : [])];
  return [
    ...combineForms(spellHour(hour), minuteForms),
    ...combineForms(nextHourForms, MINUTES_TO_NEXT_HOUR[minuteDigits] ?? []),
  ];
}

/** Returns no form when `month` is outside 1–12. */
export function spellDate(day: number, month: number, year?: number): string[] {
  const monthName = MONTH_NAMES[month - 1];
  if (!monthName) return [];
  return combineForms(
    day === 1 ? ['premier'] : spellCardinal(day),
    [monthName],
    year === undefined ? [''] : spellCardinal(year),
  );
}

function spellHour(hour: number): string[] {
  return [
    ...combineForms(spellCardinal(hour), [hour > 1 ? 'heures' : 'heure']),
    ...(HOUR_NAMES[hour] ?? []),
  ];
}
