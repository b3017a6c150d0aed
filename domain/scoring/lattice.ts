import { getLowerConfidence } from './classification';
import { createPhrase, extendPhrase, MAX_PHRASE_TOKEN_COUNT, type Phrase } from './phrase';
import type { Segment } from './transcript';

/** Consecutive tokens that the learner may have said. */
export interface Edge {
  startNodeIndex: number;
  phrase: Phrase;
  /** The segment of each token. */
  segments: Segment[];
  /** The lowest confidence among `segments`. */
  confidence: number | null;
  /** The text of the segments on either side; null at an end of the transcript. */
  precedingText: string | null;
  followingText: string | null;
}

/** A position between two tokens. */
export interface LatticeNode {
  incomingEdges: Edge[];
  /** Where the segment that ends at this node starts; null inside a segment. */
  segmentStartNodeIndex: number | null;
}

/**
 * Returns the transcript as a graph in topological order. Each path from the first node to the last
 * is one way to say it: the paths fork at "8h30" into "huit heures trente" and "huit heures et
 * demie", then join again.
 */
export function buildLattice(segments: Segment[]): LatticeNode[] {
  const nodes: LatticeNode[] = [{ incomingEdges: [], segmentStartNodeIndex: null }];
  segments.forEach(({ spokenForms }, segmentIndex) => {
    const segmentStartNodeIndex = nodes.length - 1;
    const incomingEdges = addPaths(nodes, spokenForms, (startNodeIndex, token) => {
      const tokenEdge = createTokenEdge(startNodeIndex, token, segments, segmentIndex);
      return [tokenEdge, ...createLongerEdges(nodes, tokenEdge)];
    });
    nodes.push({ incomingEdges, segmentStartNodeIndex });
  });
  return nodes;
}

/**
 * Adds a path for each of `tokenLists` after the last node, and returns the edges that end them.
 * Lists that start with the same tokens share those nodes.
 */
function addPaths(
  nodes: LatticeNode[],
  tokenLists: string[][],
  createEdges: (startNodeIndex: number, token: string) => Edge[],
): Edge[] {
  const startNodeIndex = nodes.length - 1;
  const finalEdges: Edge[] = [];
  for (const firstToken of new Set(tokenLists.map(([token = '']) => token))) {
    const edges = createEdges(startNodeIndex, firstToken);
    const branches = tokenLists.filter((tokens) => tokens[0] === firstToken);
    const suffixes = branches
      .filter((tokens) => tokens.length > 1)
      .map((tokens) => tokens.slice(1));
    if (suffixes.length < branches.length) finalEdges.push(...edges);
    if (suffixes.length > 0) {
      nodes.push({ incomingEdges: edges, segmentStartNodeIndex: null });
      finalEdges.push(...addPaths(nodes, suffixes, createEdges));
    }
  }
  return finalEdges;
}

function createTokenEdge(
  startNodeIndex: number,
  token: string,
  allSegments: Segment[],
  segmentIndex: number,
): Edge {
  const segments = allSegments.slice(segmentIndex, segmentIndex + 1);
  return {
    startNodeIndex,
    phrase: createPhrase(token),
    segments,
    confidence: allSegments[segmentIndex]?.confidence ?? null,
    precedingText: allSegments[segmentIndex - 1]?.text ?? null,
    followingText: allSegments[segmentIndex + 1]?.text ?? null,
  };
}

/** Returns an edge for each phrase of several tokens that ends with `lastEdge`. */
function createLongerEdges(nodes: LatticeNode[], lastEdge: Edge): Edge[] {
  return (nodes[lastEdge.startNodeIndex]?.incomingEdges ?? [])
    .filter(({ phrase }) => phrase.tokens.length < MAX_PHRASE_TOKEN_COUNT)
    .map((firstEdge) => ({
      startNodeIndex: firstEdge.startNodeIndex,
      phrase: extendPhrase(firstEdge.phrase, lastEdge.phrase),
      segments: firstEdge.segments.concat(lastEdge.segments),
      confidence: getLowerConfidence(firstEdge.confidence, lastEdge.confidence),
      precedingText: firstEdge.precedingText,
      followingText: lastEdge.followingText,
    }));
}
