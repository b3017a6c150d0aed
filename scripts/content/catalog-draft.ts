import { tokenize } from '@/domain/scoring';

import type { CatalogDraft, LineDraft, ScenarioDraft } from './content.types';
import { parseDisplayWords, removeLiaisonMarks } from './liaison-marks';
import type { ScenarioFile } from './read-content';
import { respellText } from './respellings';
import { createWordTrackSource } from './word-track-source';

/** Derives every catalogue field that needs no audio, and the jobs that render the rest. */
export function createCatalogDraft(files: ScenarioFile[]): CatalogDraft {
  return { scenarios: files.map(createScenarioDraft), lines: files.flatMap(createLineDrafts) };
}

function createScenarioDraft(file: ScenarioFile): ScenarioDraft {
  return {
    id: file.id,
    category: file.category,
    title: file.title,
    level: file.level,
    lineCount: file.lines.length,
    version: file.version,
    icon: file.icon,
    narratorRole: file.narratorRole,
    situation: file.situation,
    renderJob: {
      audioFile: `${file.id}_words.m4a`,
      location: `${file.filePath}: word track`,
      source: createWordTrackSource(file.lines, file.spokenWords),
    },
  };
}

function createLineDrafts(file: ScenarioFile): LineDraft[] {
  return file.lines.map(({ speaker, text: markedText, spokenText }, index) => {
    const order = index + 1;
    const id = `${file.id}_${String(order).padStart(2, '0')}`;
    const text = removeLiaisonMarks(markedText);
    const displayWords = parseDisplayWords(markedText);
    return {
      id,
      scenarioId: file.id,
      order,
      speaker,
      text,
      words: tokenize(text),
      displayWords,
      renderJob: {
        audioFile: `${id}.m4a`,
        location: `${file.filePath}: line ${order}`,
        source: {
          speaker,
          spokenText: respellText(spokenText ?? text),
          wordTexts: displayWords.map((word) => word.text),
        },
      },
    };
  });
}
