import type { HomophoneTable } from './scoring.types';

/**
 * The sounds of elided forms, which no word list holds. Each is also listed without its
 * apostrophe, as in "a-t-il", and "je" counts as "j'".
 */
export const ELIDED_FORMS: HomophoneTable = {
  d: "d' d",
  k: "qu' qu",
  l: "l' l",
  m: "m' m",
  n: "n' n",
  s: "c' c ç' ç s' s",
  t: "t' t",
  ʒ: "j' j je",
  kwak: "quoiqu' quoiqu",
  lɔʁsk: "lorsqu' lorsqu",
  pyisk: "puisqu' puisqu",
  ʒysk: "jusqu' jusqu",
};
