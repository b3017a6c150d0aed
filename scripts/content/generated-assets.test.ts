// A failure here means that assets/ is out of date: run `npm run content:build`.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Catalog, TimeRange } from '@/domain/catalog/catalog.types';

import { createCatalogDraft } from './catalog-draft';
import { calculateMd5 } from './hashes';
import { PATHS } from './paths';
import { readScenarioFiles } from './read-content';
import { serializeAudioModules, serializeSourceHashes } from './serialize';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const draft = createCatalogDraft(readScenarioFiles(PROJECT_DIRECTORY));
const { scenarios, lines }: Catalog = JSON.parse(readProjectFile(PATHS.catalog).toString());
const audioAssets = [...lines, ...scenarios.map(({ wordTrack }) => wordTrack)];
const audioFiles = audioAssets.map(({ audioFile }) => audioFile);

function readProjectFile(...segments: string[]) {
  return readFileSync(path.join(PROJECT_DIRECTORY, ...segments));
}

function isMonotonic(ranges: TimeRange[]) {
  return ranges.every(
    ({ startMs, endMs }, index) => startMs >= (ranges[index - 1]?.endMs ?? 0) && endMs > startMs,
  );
}

describe('catalog.json', () => {
  it('has the scenarios of content/', () => {
    expect(scenarios).toMatchObject(draft.scenarios.map(({ renderJob, ...fields }) => fields));
  });

  it('has the lines of content/', () => {
    expect(lines).toMatchObject(draft.lines.map(({ renderJob, ...fields }) => fields));
  });

  it('has a word track range for every user word', () => {
    expect(scenarios.map(({ wordTrack }) => Object.keys(wordTrack.ranges))).toEqual(
      draft.scenarios.map(({ renderJob }) => Object.keys(renderJob.source)),
    );
  });

  it('has monotonic word timings', () => {
    expect(lines.filter((line) => !isMonotonic(line.displayWords))).toEqual([]);
  });

  it('keeps word timings inside the clip', () => {
    expect(lines.filter((line) => line.displayWords.at(-1)!.endMs > line.durationMs)).toEqual([]);
  });
});

describe('audio files', () => {
  it('were rendered from the current content', () => {
    expect(readProjectFile(PATHS.sourceHashes).toString()).toBe(serializeSourceHashes(draft));
  });

  it('are exactly those that the catalogue lists', () => {
    const fileNames = readdirSync(path.join(PROJECT_DIRECTORY, PATHS.audioDirectory));

    expect(fileNames.toSorted()).toEqual(audioFiles.toSorted());
  });

  it('pass their integrity check', () => {
    const corruptAssets = audioAssets.filter(({ audioFile, audioByteCount, audioMd5 }) => {
      const data = readProjectFile(PATHS.audioDirectory, audioFile);
      return data.length !== audioByteCount || calculateMd5(data) !== audioMd5;
    });

    expect(corruptAssets).toEqual([]);
  });

  it('are all required by audio-modules.ts', () => {
    expect(readProjectFile(PATHS.audioModules).toString()).toBe(serializeAudioModules(audioFiles));
  });

  it('have unique Android resource names', () => {
    const resourceNames = audioFiles.map((audioFile) =>
      path
        .parse(audioFile)
        .name.toLowerCase()
        .replace(/[^a-z0-9_]/g, ''),
    );

    expect(new Set(resourceNames).size).toBe(audioFiles.length);
  });
});
