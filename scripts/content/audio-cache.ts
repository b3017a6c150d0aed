import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { AudioAsset, Catalog } from '@/domain/catalog/catalog.types';

import type { AudioRenderer, LineAudio, WordTrackAudio } from './content.types';
import { calculateMd5, calculateSourceHash } from './hashes';
import { PATHS } from './paths';

/** The previous build's audio, keyed by source hash, so a line that only moved is reused too. */
interface AudioCache {
  lines: Map<string, LineAudio>;
  wordTracks: Map<string, WordTrackAudio>;
}

/** Returns a renderer that calls `renderer` only for sources that the previous build lacks. */
export function createCachedRenderer(
  projectDirectory: string,
  renderer: AudioRenderer,
): AudioRenderer {
  const { lines, wordTracks } = readAudioCache(projectDirectory);
  return {
    renderLine: async (source) =>
      lines.get(calculateSourceHash(source)) ?? renderer.renderLine(source),
    renderWordTrack: async (source) =>
      wordTracks.get(calculateSourceHash(source)) ?? renderer.renderWordTrack(source),
  };
}

/** Reads the previous build's audio, except files that are missing or fail their MD5 check. */
function readAudioCache(projectDirectory: string): AudioCache {
  const cache: AudioCache = { lines: new Map(), wordTracks: new Map() };
  const catalogPath = path.join(projectDirectory, PATHS.catalog);
  const sourceHashesPath = path.join(projectDirectory, PATHS.sourceHashes);
  if (!existsSync(catalogPath) || !existsSync(sourceHashesPath)) return cache;

  const catalog: Catalog = JSON.parse(readFileSync(catalogPath, 'utf8'));
  const sourceHashes: Record<string, string> = JSON.parse(readFileSync(sourceHashesPath, 'utf8'));

  for (const line of catalog.lines) {
    const sourceHash = sourceHashes[line.audioFile];
    const data = readVerifiedAudio(projectDirectory, line);
    if (!sourceHash || !data) continue;
    const wordRanges = line.displayWords.map(({ startMs, endMs }) => ({ startMs, endMs }));
    cache.lines.set(sourceHash, { data, durationMs: line.durationMs, wordRanges });
  }
  for (const { wordTrack } of catalog.scenarios) {
    const sourceHash = sourceHashes[wordTrack.audioFile];
    const data = readVerifiedAudio(projectDirectory, wordTrack);
    if (!sourceHash || !data) continue;
    cache.wordTracks.set(sourceHash, { data, ranges: wordTrack.ranges });
  }
  return cache;
}

function readVerifiedAudio(projectDirectory: string, asset: AudioAsset): Buffer | null {
  const audioPath = path.join(projectDirectory, PATHS.audioDirectory, asset.audioFile);
  if (!existsSync(audioPath)) return null;
  const data = readFileSync(audioPath);
  return calculateMd5(data) === asset.audioMd5 ? data : null;
}
