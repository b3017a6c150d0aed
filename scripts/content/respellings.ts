/** Words that Pico misreads in any position. Keys are lowercase, with U+2019 apostrophes. */
const RESPELLINGS: Record<string, string> = {
  'allez-y': 'allézi',
  'assieds-toi': 'assié-toi',
  'celui-là': 'celui là',
  'cinquante-cinq': 'cinquante-cinque',
  'd’aplomb': 'd’aplon',
  diagnostic: 'diagnostique',
  'dix-huit': 'dizuite',
  'dix-sept': 'dissette',
  eh: 'hé',
  'est-elle': 'ètelle',
  'est-il': 'ètil',
  faisant: 'feuzant',
  gentil: 'genti',
  'jusque-là': 'jusque là',
  karim: 'Karime',
  mars: 'marse',
  'mettez-m’en': 'mettez m’en',
  montréal: 'Monréal',
  oh: 'ho',
  'quarante-huit': 'quarante huit',
  'quatre-vingt-dix': 'quatre-vingt dix',
  'quelques-unes': 'quelques unes',
  sac: 'saque',
  sirop: 'siro',
  soixantaine: 'soissantaine',
  'soixante-douze': 'soissante-douze',
  'trente-cinq': 'trente-cinque',
  'trente-huit': 'trente huit',
  truc: 'truque',
  'vas-y': 'vazi',
  'vingt-deux': 'vinte-deux',
  'vingt-quatre': 'vinte-quatre',
};

/** Homographs that Pico reads correctly in a sentence, but in their rarer sense when alone. */
const ISOLATED_RESPELLINGS: Record<string, string> = {
  est: 'ait',
  'm’est': 'm’ait',
  's’est': 'sait',
  tous: 'tout',
};

export function respellText(text: string): string {
  return text.replace(/[\p{L}’-]+/gu, (word) => RESPELLINGS[word.toLowerCase()] ?? word);
}

export function respellIsolatedWord(word: string): string {
  return ISOLATED_RESPELLINGS[word] ?? respellText(word);
}
