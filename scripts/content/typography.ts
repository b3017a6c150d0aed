/** Returns `text` in NFC, with U+2019 apostrophes, single spaces and U+00A0 before `? ! : ;`. */
export function normalizeFrenchTypography(text: string): string {
  return normalizeTypography(text).replace(/ ?([?!:;]+)/g, '\u00A0$1');
}

/** Returns `text` in NFC, with U+2019 apostrophes and single spaces. */
export function normalizeTypography(text: string): string {
  return text.normalize('NFC').replace(/['‘ʼ]/g, '’').replace(/\s+/g, ' ').trim();
}
