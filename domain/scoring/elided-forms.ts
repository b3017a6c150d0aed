import type { HomophoneTable } from './scoring.types';

/** The sounds of elided forms, which no word list holds. "je" also counts as "j'". */
export const ELIDED_FORMS: HomophoneTable = {
  d: "d'",
  k: "qu'",
  l: "l'",
  m: "m'",
  n: "n'",
  s: "c' ç' s'",
  t: "t'",
  ʒ: "j' je",
  kwak: "quoiqu'",
  lɔʁsk: "lorsqu'",
  pyisk: "puisqu'",
  ʒysk: "jusqu'",
};
