/** Words and phrases that Pico misreads. Keys are lowercase, with U+2019 apostrophes. */
const RESPELLINGS: Record<string, string> = {
  absolument: 'apsolument',
  'aller-retour': 'aller retour',
  'allez-y': 'allézi',
  'assieds-toi': 'assied toi',
  'celui-là': 'celui là',
  'cinq cents': 'cin cents',
  'cinquante-cinq': 'cinquante-cinque',
  'd’aplomb': 'd’aplon',
  'd’obtenir': 'd’op tenir',
  'deux autres': 'deux zautres',
  'deux ou': 'deux zou',
  diagnostic: 'diagnostique',
  'dix heures': 'di zeures',
  'dix-huit': 'dizuite',
  'dix-sept': 'dissette',
  eh: 'hé',
  épargnerai: 'épargneurai',
  'est-elle': 'ètelle',
  'est-il': 'ètil',
  faisant: 'feuzant',
  gentil: 'genti',
  'huit cent': 'hui cent',
  'jusque-là': 'jusse que là',
  karim: 'Karime',
  mars: 'marse',
  'mettez-m’en': 'mettez man',
  montréal: 'Monréal',
  oh: 'ho',
  'parce que': 'parse que',
  'quant au': 'quant t’au',
  'quarante-huit': 'quarantuite',
  'quatre-vingt-dix': 'quatre-vingt dix',
  'quatre-vingts euros': 'quatre vinze euros',
  'quelques-unes': 'quelques unes',
  réjouis: 'réjwi',
  reparlerons: 'reparleurons',
  'rien à': 'rien n’à',
  sac: 'saque',
  sirop: 'siro',
  'six cents': 'si cents',
  'six heures': 'si zeures',
  soixantaine: 'soissantaine',
  'soixante-douze': 'soissante-douze',
  'tout au': 'tout t’au',
  'tout à': 'tout t’à',
  'trente-cinq': 'trente-cinque',
  'trente-huit': 'trentuite',
  truc: 'truque',
  'vas-y': 'vazi',
  'vingt-deux': 'vinte-deux',
  'vingt-quatre': 'vinte-quatre',
  'vingt-trois': 'vinte trois',
  'y en a': 'yan na',
};

/** Homographs that Pico reads correctly in a sentence, but in their rarer sense when alone. */
const ISOLATED_RESPELLINGS: Record<string, string> = {
  est: 'ait',
  'm’est': 'm’ait',
  's’est': 'sait',
  tous: 'tout',
};

/** Matches a key of `RESPELLINGS` that no letter, apostrophe or hyphen precedes or follows. */
const RESPELLING_PATTERN = new RegExp(
  `(?<![\\p{L}’-])(?:${Object.keys(RESPELLINGS).join('|')})(?![\\p{L}’-])`,
  'giu',
);

export function respellText(text: string): string {
  return text.replace(RESPELLING_PATTERN, (match) => RESPELLINGS[match.toLowerCase()] ?? match);
}

export function respellIsolatedWord(word: string): string {
  return ISOLATED_RESPELLINGS[word] ?? respellText(word);
}
