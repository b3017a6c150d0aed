import type { Speaker, TimeRange } from '@/domain/catalog/catalog.types';

import type { LineAudio, LineAudioSource, WordTrackAudio, WordTrackSource } from '../content.types';
import { alignWords } from './align-words';
import { encodeAac } from './encode';
import {
  concatenateSamples,
  createSilence,
  getDurationMs,
  normalizeLoudness,
  trimSilence,
} from './pcm';
import { synthesizeSpeech } from './synthesize';

// The margins protect the first and last consonant from a player that starts late or stops early.
const LEAD_IN_MS = 80;
const LEAD_OUT_MS = 40;

const WORD_GAP = createSilence(400);

export async function renderLine({
  speaker,
  spokenText,
  wordTexts,
}: LineAudioSource): Promise<LineAudio> {
  const speech = await renderSpeech(spokenText, speaker);
  const speechRanges = await alignWords(speech, wordTexts);
  const samples = addMargins(speech);
  return {
    data: await encodeAac(samples),
    durationMs: getDurationMs(samples.length),
    wordRanges: speechRanges.map(({ startMs, endMs }) => ({
      startMs: LEAD_IN_MS + startMs,
      endMs: LEAD_IN_MS + endMs,
    })),
  };
}

export async function renderWordTrack(source: WordTrackSource): Promise<WordTrackAudio> {
  const segments: Int16Array[] = [];
  const ranges: Record<string, TimeRange> = {};
  let sampleOffset = 0;
  for (const [wordKey, spokenText] of Object.entries(source)) {
    const samples = addMargins(await renderSpeech(spokenText, 'user'));
    ranges[wordKey] = {
      startMs: getDurationMs(sampleOffset),
      endMs: getDurationMs(sampleOffset + samples.length),
    };
    segments.push(samples, WORD_GAP);
    sampleOffset += samples.length + WORD_GAP.length;
  }
  return { data: await encodeAac(concatenateSamples(segments)), ranges };
}

async function renderSpeech(text: string, speaker: Speaker): Promise<Int16Array> {
  return normalizeLoudness(trimSilence(await synthesizeSpeech(text, speaker)));
}

function addMargins(speech: Int16Array): Int16Array {
  return concatenateSamples([createSilence(LEAD_IN_MS), speech, createSilence(LEAD_OUT_MS)]);
}
