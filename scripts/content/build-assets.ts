import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Catalog } from '@/domain/catalog/catalog.types';
import type { HomophoneTable } from '@/domain/scoring/scoring.types';

import { createCachedRenderer } from './audio-cache';
import { createCatalogDraft } from './catalog-draft';
import type { AudioRenderer } from './content.types';
import { PATHS } from './paths';
import { readScenarioFiles } from './read-content';
import { renderCatalog } from './render-catalog';
import { serializeAudioModules, serializeCatalog, serializeSourceHashes } from './serialize';

interface BuildTools extends AudioRenderer {
  buildHomophoneTable(userLineTexts: string[]): Promise<HomophoneTable>;
}

/** Generates the assets from content/. Writes nothing until every step has succeeded. */
export async function buildAssets(projectDirectory: string, tools: BuildTools): Promise<Catalog> {
  const draft = createCatalogDraft(readScenarioFiles(projectDirectory));
  const renderer = createCachedRenderer(projectDirectory, tools);
  const { catalog, audioFiles } = await renderCatalog(draft, renderer);
  const userLines = catalog.lines.filter((line) => line.speaker === 'user');
  const homophoneTable = await tools.buildHomophoneTable(userLines.map((line) => line.text));

  const textFiles = {
    [PATHS.audioModules]: serializeAudioModules([...audioFiles.keys()]),
    [PATHS.catalog]: serializeCatalog(catalog),
    [PATHS.homophones]: `${JSON.stringify(homophoneTable)}\n`,
    [PATHS.sourceHashes]: serializeSourceHashes(draft),
  };
  syncDirectory(path.join(projectDirectory, PATHS.audioDirectory), audioFiles);
  for (const [filePath, text] of Object.entries(textFiles)) {
    writeFileIfChanged(path.join(projectDirectory, filePath), Buffer.from(text));
  }
  return catalog;
}

/** Makes `directory` hold exactly `files`. */
function syncDirectory(directory: string, files: Map<string, Buffer>): void {
  for (const [fileName, data] of files) writeFileIfChanged(path.join(directory, fileName), data);
  for (const fileName of readdirSync(directory)) {
    if (!files.has(fileName)) rmSync(path.join(directory, fileName));
  }
}

// Rewriting an identical file would still make a running Metro process it again.
function writeFileIfChanged(filePath: string, data: Buffer): void {
  if (existsSync(filePath) && readFileSync(filePath).equals(data)) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, data);
}
