import path from 'node:path';

import type { TimeRange } from '@/domain/catalog/catalog.types';

import { SAMPLE_RATE_HZ } from './pcm';
import { runTool } from './run-tool';
import { calculateWordRanges, type LabeledInterval } from './word-ranges';

const ALIGN_WORDS_SCRIPT = path.join(__dirname, 'align-words.praat');

/**
 * Returns one range per entry of `wordTexts`. Praat compares the audio with its own reading of the
 * displayed text, so a respelling in `spokenText` cannot change the word count.
 */
export async function alignWords(samples: Int16Array, wordTexts: string[]): Promise<TimeRange[]> {
  const transcript = wordTexts.join(' ').replaceAll('’', "'").replaceAll('\u00A0', '');
  const table = await runTool({
    command: 'praat',
    samples,
    outputExtension: 'tsv',
    getArguments: ({ inputPath, outputPath }) => [
      '--run',
      ALIGN_WORDS_SCRIPT,
      inputPath,
      outputPath,
      `${SAMPLE_RATE_HZ}`,
      transcript,
    ],
  });
  return calculateWordRanges(wordTexts, table.toString().trim().split('\n').map(parseInterval));
}

function parseInterval(row: string): LabeledInterval {
  const [startSeconds, endSeconds, label = ''] = row.split('\t');
  return { startMs: Number(startSeconds) * 1000, endMs: Number(endSeconds) * 1000, label };
}
