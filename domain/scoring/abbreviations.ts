// Keys are normalized text. "(s)" marks a name that has a singular and a plural.

const UNITS: Record<string, string[]> = {
  '€': ['euro(s)'],
  eur: ['euro(s)'],
  $: ['dollar(s)'],
  '£': ['livre(s)', 'livre(s) sterling'],
  k: ['mille'],
  'm€': ["million(s) d'euros"],
  md: ['milliard(s)'],
  mds: ['milliards'],
  ct: ['centime(s)'],
  cts: ['centimes'],
  '%': ['pour cent'],
  '°': ['degré(s)'],
  '°c': ['degré(s)', 'degré(s) celsius'],
  mm: ['millimètre(s)'],
  cm: ['centimètre(s)'],
  m: ['mètre(s)'],
  km: ['kilomètre(s)'],
  'km/h': ['kilomètre(s) heure', 'kilomètre(s) par heure', "kilomètre(s) à l'heure"],
  cm2: ['centimètre(s) carré(s)'],
  m2: ['mètre(s) carré(s)'],
  km2: ['kilomètre(s) carré(s)'],
  m3: ['mètre(s) cube(s)'],
  mg: ['milligramme(s)'],
  g: ['gramme(s)'],
  kg: ['kilo(s)', 'kilogramme(s)'],
  ml: ['millilitre(s)'],
  cl: ['centilitre(s)'],
  l: ['litre(s)'],
  s: ['seconde(s)'],
  min: ['minute(s)'],
  mn: ['minute(s)'],
  h: ['heure(s)'],
  j: ['jour(s)'],
  mo: ['méga(s)', 'mégaoctet(s)'],
  go: ['giga(s)', 'gigaoctet(s)'],
  kwh: ['kilowattheure(s)'],
};

const OTHER_ABBREVIATIONS: Record<string, string[]> = {
  m: ['monsieur'],
  mr: ['monsieur'],
  mm: ['messieurs'],
  mme: ['madame'],
  mmes: ['mesdames'],
  mlle: ['mademoiselle'],
  mlles: ['mesdemoiselles'],
  dr: ['docteur'],
  pr: ['professeur'],
  st: ['saint'],
  ste: ['sainte'],
  av: ['avenue'],
  bd: ['boulevard'],
  'n°': ['numéro(s)'],
  no: ['numéro'],
  etc: ['et cetera', 'et caetera'],
  rdv: ['rendez-vous'],
  stp: ["s'il te plaît"],
  svp: ["s'il vous plaît"],
  '&': ['et'],
  '+': ['plus'],
  '/': ['sur', 'par'],
  '@': ['arobase'],
  // After "million" or "milliard": "2 000 000 €" is "deux millions d'euros".
  '€': ["d'euros"],
  eur: ["d'euros"],
  $: ['de dollars'],
  '£': ['de livres'],
};

export const UNIT_ABBREVIATIONS = Object.keys(UNITS);
export const ABBREVIATIONS = [...UNIT_ABBREVIATIONS, ...Object.keys(OTHER_ABBREVIATIONS)];

/** Returns each name of `abbreviation`, which is one of `ABBREVIATIONS`, in plural and singular. */
export function spellAbbreviation(abbreviation: string): string[] {
  const names = [...(UNITS[abbreviation] ?? []), ...(OTHER_ABBREVIATIONS[abbreviation] ?? [])];
  return names.flatMap((name) => [inflectName(name, 2), inflectName(name, 1)]);
}

/** `unit` is an abbreviation ("kg"), or a name that is already spelled out ("kilos"). */
export function spellUnit(unit: string, quantity: number): string[] {
  const names = UNITS[unit] ?? [unit.replace(/s?$/, '(s)')];
  return names.map((name) => inflectName(name, quantity));
}

/** The French plural starts at 2. */
function inflectName(name: string, quantity: number): string {
  return name.replace(/\(s\)/g, quantity >= 2 ? 's' : '');
}
