// Keys are normalized text. "(s)" marks a name that has a singular and a plural.

const UNITS: Record<string, string[]> = {
  // "2 000 000 €" is "deux millions d'euros".
  '€': ['euro(s)', "d'euros"],
  eur: ['euro(s)', "d'euros"],
  $: ['dollar(s)', 'de dollars'],
  '£': ['livre(s)', 'de livres', 'livre(s) sterling'],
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
};

const UNIT_NAMES = createNameMap(UNITS);
const OTHER_NAMES = createNameMap(OTHER_ABBREVIATIONS);

export const UNIT_ABBREVIATIONS = [...UNIT_NAMES.keys()];
export const ABBREVIATIONS = [...UNIT_ABBREVIATIONS, ...OTHER_NAMES.keys()];

export function spellAbbreviation(abbreviation: string): string[] {
  return [...(UNIT_NAMES.get(abbreviation) ?? []), ...(OTHER_NAMES.get(abbreviation) ?? [])];
}

/** `unit` is an abbreviation ("kg"), or a name that is already spelled out ("kilos"). */
export function spellUnit(unit: string): string[] {
  return UNIT_NAMES.get(unit) ?? inflectName(unit.replace(/s?$/, '(s)'));
}

function createNameMap(names: Record<string, string[]>): Map<string, string[]> {
  return new Map(Object.entries(names).map(([key, forms]) => [key, forms.flatMap(inflectName)]));
}

function inflectName(name: string): string[] {
  return [name.replace(/\(s\)/g, 's'), name.replace(/\(s\)/g, '')];
}
