import { getLowerConfidence } from './classification';
import { createPhrase, type Phrase } from './matching';
import type { Segment } from './transcript';

/** The most tokens that are compared as one phrase, on either side. */
export const MAX_PHRASE_TOKEN_COUNT = 3;

/** Consecutive tokens that the learner may have said. */
export interface Edge {
  startNodeIndex: number;
  phrase: Phrase;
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
    const finalEdges: Edge[] = [];
    for (const tokens of spokenForms) {
      tokens.forEach((token, index) => {
        const startNodeIndex = index === 0 ? segmentStartNodeIndex : nodes.length - 1;
        const tokenEdge = createTokenEdge(startNodeIndex, token, segments, segmentIndex);
        const edges = [tokenEdge, ...createLongerEdges(nodes, tokenEdge)];
        if (index === tokens.length - 1) finalEdges.push(...edges);
        else nodes.push({ incomingEdges: edges, segmentStartNodeIndex: null });
      });
    }
    nodes.push({ incomingEdges: finalEdges, segmentStartNodeIndex });
  });
  return nodes;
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
    phrase: createPhrase([token]),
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
      phrase: createPhrase([...firstEdge.phrase.tokens, ...lastEdge.phrase.tokens]),
      segments: [...new Set([...firstEdge.segments, ...lastEdge.segments])],
      confidence: getLowerConfidence(firstEdge.confidence, lastEdge.confidence),
      precedingText: firstEdge.precedingText,
      followingText: lastEdge.followingText,
    }));
}
