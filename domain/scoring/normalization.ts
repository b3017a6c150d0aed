const APOSTROPHES = /[’‘ʼ′´`]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200d\u2060\ufeff]/g;
const NON_ASCII = /[^ -~]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** In normalized text: a word that holds an apostrophe, an elided form, letters, or digits. */
export const TOKEN_PATTERN_SOURCE =
  "(?:aujourd'hui|quelqu'une?)(?!\\p{L})|(?:[cçdjlmnst]|\\p{L}*qu)'|\\p{L}+|\\d+";
const TOKEN_PATTERN = new RegExp(TOKEN_PATTERN_SOURCE, 'gu');

/** Lowercases `text` and gives each typographic variant one spelling. Accents are kept. */
export function normalizeText(text: string): string {
  return (
    text
      .replace(APOSTROPHES, "'")
      .replace(INVISIBLE_CHARACTERS, '')
      // NFKC composes accents and flattens no-break spaces and superscripts ("m²", "1ᵉʳ").
      .normalize('NFKC')
      .toLowerCase()
      .replace(DASHES, '-')
      .replace(/œ/g, 'oe')
      .replace(/æ/g, 'ae')
  );
}

/** Returns the normalized tokens of `text`: "L’hôtel est-il loin ?" gives l', hôtel, est, il, loin. */
export function tokenize(text: string): string[] {
  return splitTokens(normalizeText(text));
}

export function splitTokens(normalizedText: string): string[] {
  return normalizedText.match(TOKEN_PATTERN) ?? [];
}

/** Joins tokens with spaces, except after an elided form. */
export function joinTokens(tokens: string[]): string {
  return tokens.join(' ').replace(/' /g, "'");
}

/** Removes the accents that do not change a sound: "déjà" and "déja", "maître" and "maitre". */
export function removeSilentAccents(text: string): string {
  return text.replace(/[àâîùû]/g, removeAccents);
}

export function removeAccents(text: string): string {
  // `normalize` is slow, and most tokens have no accent.
  return NON_ASCII.test(text) ? text.normalize('NFD').replace(COMBINING_ACCENTS, '') : text;
}
