import { availableParallelism } from 'node:os';

import { Semaphore } from 'async-mutex';

import type { AudioAsset, Catalog, Line, Scenario } from '@/domain/catalog/catalog.types';

import type {
  AudioRenderer,
  CatalogDraft,
  LineAudio,
  LineDraft,
  ScenarioDraft,
  WordTrackAudio,
} from './content.types';
import { calculateMd5 } from './hashes';

const MAX_USER_LINE_DURATION_MS = 5000;

export interface RenderedCatalog {
  catalog: Catalog;
  /** Encoded audio, keyed by `audioFile`. */
  audioFiles: Map<string, Buffer>;
}

/** Renders `draft` in memory, or throws one error that lists every failed job. */
export async function renderCatalog(
  draft: CatalogDraft,
  renderer: AudioRenderer,
): Promise<RenderedCatalog> {
  const audioFiles = new Map<string, Buffer>();

  const lines = await mapConcurrently(draft.lines, async (line) => {
    const audio = await renderer.renderLine(line.renderJob.source);
    audioFiles.set(line.renderJob.audioFile, audio.data);
    return createLine(line, audio);
  });
  const scenarios = await mapConcurrently(draft.scenarios, async (scenario) => {
    const audio = await renderer.renderWordTrack(scenario.renderJob.source);
    audioFiles.set(scenario.renderJob.audioFile, audio.data);
    return createScenario(scenario, audio);
  });

  return { catalog: { scenarios, lines }, audioFiles };
}

async function mapConcurrently<Draft extends LineDraft | ScenarioDraft, Result>(
  drafts: Draft[],
  renderDraft: (draft: Draft) => Promise<Result>,
): Promise<Result[]> {
  const semaphore = new Semaphore(availableParallelism());
  const results: Result[] = [];
  const errorMessages: string[] = [];
  await Promise.all(
    drafts.map(async (draft, index) => {
      try {
        results[index] = await semaphore.runExclusive(() => renderDraft(draft));
      } catch (error) {
        errorMessages.push(`${draft.renderJob.location}: ${(error as Error).message}`);
      }
    }),
  );
  if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));
  return results;
}

function createLine(
  { renderJob, displayWords, ...fields }: LineDraft,
  { data, durationMs, wordRanges }: LineAudio,
): Line {
  if (fields.speaker === 'user' && durationMs > MAX_USER_LINE_DURATION_MS) {
    throw new Error(
      `user line lasts ${durationMs} ms, over the limit of ${MAX_USER_LINE_DURATION_MS} ms`,
    );
  }
  return {
    ...fields,
    ...createAudioAsset(renderJob.audioFile, data),
    durationMs,
    displayWords: displayWords.map((word, index) => {
      const range = wordRanges[index];
      if (!range) throw new Error(`no timing for word "${word.text}"`);
      return { ...word, ...range };
    }),
  };
}

function createScenario(
  { renderJob, ...fields }: ScenarioDraft,
  { data, ranges }: WordTrackAudio,
): Scenario {
  return { ...fields, wordTrack: { ...createAudioAsset(renderJob.audioFile, data), ranges } };
}

function createAudioAsset(audioFile: string, data: Buffer): AudioAsset {
  return { audioFile, audioByteCount: data.length, audioMd5: calculateMd5(data) };
}
