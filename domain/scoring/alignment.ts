import { classifyPhrase, STATUS_WEIGHTS } from './classification';
import { buildLattice, type Edge, type LatticeNode } from './lattice';
import { isMatch } from './matching';
import { createPhrase, extendPhrase, MAX_PHRASE_TOKEN_COUNT, type Phrase } from './phrase';
import type { WordStatus } from './scoring.types';
import type { Segment } from './transcript';

// A missed token outweighs the other costs, so the cheapest alignment has the highest score. The
// other costs only choose between alignments that score the same.
const MISSED_TOKEN_COST = 1_000_000;
const EXTRA_SEGMENT_COST = 4;
const MULTI_TOKEN_COST = 2;
const DIFFERENT_INITIAL_COST = 1;

/** Consecutive expected tokens, and what was heard in their position. */
interface AlignedPair {
  startTokenIndex: number;
  /** Exclusive. */
  endTokenIndex: number;
  heard: Edge;
  status: WordStatus;
}

/** The cheapest alignment of the first tokens of the line with the transcript up to one node. */
interface Cell {
  cost: number;
  previous: Cell | null;
  /** Null when the last step omits an expected token or skips an extra segment. */
  pair: AlignedPair | null;
}

const START_CELL: Cell = { cost: 0, previous: null, pair: null };
const UNREACHABLE_CELL: Cell = { cost: Infinity, previous: null, pair: null };

/**
 * Aligns by word-level edit distance, in time proportional to the product of the two lengths.
 * An omitted token or an extra segment is in no pair.
 */
export function alignTokens(expectedTokens: string[], segments: Segment[]): AlignedPair[] {
  const phrasesByTokenCount = listPhrasesByEndIndex(expectedTokens);

  // table[nodeIndex][tokenCount]
  const table: Cell[][] = [];
  let cell = START_CELL;
  for (const node of buildLattice(segments)) {
    const row: Cell[] = [];
    phrasesByTokenCount.forEach((expectedPhrases, tokenCount) => {
      const isOrigin = table.length === 0 && tokenCount === 0;
      const omission = extendCell(row[tokenCount - 1], MISSED_TOKEN_COST);
      const insertion = skipSegment(table, node, tokenCount);
      const unpaired = isOrigin ? START_CELL : getCheaperCell(omission, insertion);
      cell =
        findCheaperPairing(unpaired.cost, table, node, tokenCount, expectedPhrases) ?? unpaired;
      row.push(cell);
    });
    table.push(row);
  }
  return collectPairs(cell);
}

/** Entry n holds the phrases that end with the nth token, so entry 0 is empty. */
function listPhrasesByEndIndex(tokens: string[]): Phrase[][] {
  const phraseLists: Phrase[][] = [[]];
  tokens.map(createPhrase).forEach((tokenPhrase, index) => {
    const longerPhrases = (phraseLists[index] ?? [])
      .filter((phrase) => phrase.tokens.length < MAX_PHRASE_TOKEN_COUNT)
      .map((phrase) => extendPhrase(phrase, tokenPhrase));
    phraseLists.push([tokenPhrase, ...longerPhrases]);
  });
  return phraseLists;
}

/** Only a whole segment can be extra. Otherwise "22" would match "deux" after an extra "vingt". */
function skipSegment(table: Cell[][], node: LatticeNode, tokenCount: number): Cell {
  if (node.segmentStartNodeIndex === null) return UNREACHABLE_CELL;
  return extendCell(table[node.segmentStartNodeIndex]?.[tokenCount], EXTRA_SEGMENT_COST);
}

/** Returns the cheapest alignment that ends in a pair, or null if none costs less than `costLimit`. */
function findCheaperPairing(
  costLimit: number,
  table: Cell[][],
  node: LatticeNode,
  tokenCount: number,
  expectedPhrases: Phrase[],
): Cell | null {
  let cheapest: Cell | null = null;
  let lowestCost = costLimit;
  for (const expected of expectedPhrases) {
    const startTokenIndex = tokenCount - expected.tokens.length;
    for (const heard of node.incomingEdges) {
      const previous = table[heard.startNodeIndex]?.[startTokenIndex];
      if (!previous || previous.cost >= lowestCost) continue;
      if (!isSubstitution(expected, heard) && !isMatch(expected, heard.phrase)) continue;
      const status = classifyPhrase(expected, heard.phrase, heard.confidence);
      const cost = previous.cost + getPairCost(expected, heard, status);
      if (cost < lowestCost) {
        lowestCost = cost;
        const pair = { startTokenIndex, endTokenIndex: tokenCount, heard, status };
        cheapest = { cost, previous, pair };
      }
    }
  }
  return cheapest;
}

/** A substitution replaces one expected token with tokens of one segment. */
function isSubstitution({ tokens }: Phrase, { segments }: Edge): boolean {
  return tokens.length === 1 && segments[0] === segments[segments.length - 1];
}

function getPairCost(expected: Phrase, heard: Edge, status: WordStatus): number {
  const tokenCount = expected.tokens.length;
  if (tokenCount > 1 && overlapsAdjacentWord(expected, heard)) return Infinity;

  let cost = tokenCount * (1 - STATUS_WEIGHTS[status]) * MISSED_TOKEN_COST;
  if (tokenCount > 1 || heard.phrase.tokens.length > 1) cost += MULTI_TOKEN_COST;
  // For "un" heard as "une euh", this reports "une".
  const hasSameInitial = expected.unaccentedSpelling[0] === heard.phrase.unaccentedSpelling[0];
  if (status === 'missed' && !hasSameInitial) cost += DIFFERENT_INITIAL_COST;
  return cost;
}

/** "demanda" sounds like "demande à", but in "demanda à" it stands for "demande" alone. */
function overlapsAdjacentWord({ tokens }: Phrase, heard: Edge): boolean {
  return heard.precedingText === tokens[0] || heard.followingText === tokens[tokens.length - 1];
}

function extendCell(previous: Cell | undefined, stepCost: number): Cell {
  return previous ? { cost: previous.cost + stepCost, previous, pair: null } : UNREACHABLE_CELL;
}

function getCheaperCell(first: Cell, second: Cell): Cell {
  return second.cost < first.cost ? second : first;
}

function collectPairs(lastCell: Cell): AlignedPair[] {
  const pairs: AlignedPair[] = [];
  for (let cell: Cell | null = lastCell; cell; cell = cell.previous) {
    if (cell.pair) pairs.push(cell.pair);
  }
  return pairs.reverse();
}
