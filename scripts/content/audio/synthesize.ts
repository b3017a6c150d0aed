import path from 'node:path';

import type { Speaker } from '@/domain/catalog/catalog.types';

import { parseSamples, SAMPLE_RATE_HZ } from './pcm';
import { runTool } from './run-tool';

const WAV_HEADER_BYTE_COUNT = 44;
const LOWER_VOICE_SCRIPT = path.join(__dirname, 'lower-voice.praat');

/** Returns `text` in the voice of `speaker`. This is the only caller of the speech engine. */
export async function synthesizeSpeech(text: string, speaker: Speaker): Promise<Int16Array> {
  const wav = await runTool({
    command: 'pico2wave',
    outputExtension: 'wav',
    getArguments: ({ outputPath }) => [
      '--lang=fr-FR',
      `--wave=${outputPath}`,
      '--',
      formatPicoInput(text),
    ],
  });
  const samples = parseSamples(wav.subarray(WAV_HEADER_BYTE_COUNT));
  return speaker === 'narrator' ? lowerVoice(samples) : samples;
}

/** Pico reads "œ" as "ou", and expands a word that touches a period: "vol." becomes "volume". */
function formatPicoInput(text: string): string {
  return text
    .replaceAll('’', "'")
    .replaceAll('\u00A0', ' ')
    .replace(/œ/gi, 'oe')
    .replace(/\.+/g, ' $&');
}

async function lowerVoice(samples: Int16Array): Promise<Int16Array> {
  const data = await runTool({
    command: 'praat',
    samples,
    outputExtension: 'raw',
    getArguments: ({ inputPath, outputPath }) => [
      '--run',
      LOWER_VOICE_SCRIPT,
      inputPath,
      outputPath,
      `${SAMPLE_RATE_HZ}`,
    ],
  });
  return parseSamples(data);
}
