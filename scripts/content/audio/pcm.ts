/** All samples in the pipeline are 16-bit mono at this rate. */
export const SAMPLE_RATE_HZ = 16_000;

const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
const SILENCE_THRESHOLD = convertDbfsToAmplitude(-50);
const TARGET_RMS = convertDbfsToAmplitude(-18);
// AAC decoding overshoots the input's peaks, so they need headroom.
const MAX_PEAK = convertDbfsToAmplitude(-2);

function convertDbfsToAmplitude(dbfs: number): number {
  return 2 ** 15 * 10 ** (dbfs / 20);
}

function isAudible(sample: number): boolean {
  return Math.abs(sample) > SILENCE_THRESHOLD;
}

export function parseSamples(data: Buffer): Int16Array {
  return new Int16Array(Uint8Array.from(data).buffer);
}

export function getDurationMs(sampleCount: number): number {
  return Math.round(sampleCount / SAMPLES_PER_MS);
}

export function createSilence(durationMs: number): Int16Array {
  return new Int16Array(durationMs * SAMPLES_PER_MS);
}

export function concatenateSamples(segments: Int16Array[]): Int16Array {
  const samples = new Int16Array(segments.reduce((count, segment) => count + segment.length, 0));
  let offset = 0;
  for (const segment of segments) {
    samples.set(segment, offset);
    offset += segment.length;
  }
  return samples;
}

/** Removes leading and trailing silence. Throws when `samples` holds nothing else. */
export function trimSilence(samples: Int16Array): Int16Array {
  const startIndex = samples.findIndex(isAudible);
  if (startIndex === -1) throw new Error('synthesized audio is silent');
  return samples.subarray(startIndex, samples.findLastIndex(isAudible) + 1);
}

/** Scales the audible samples to `TARGET_RMS`, or lower where a peak would exceed `MAX_PEAK`. */
export function normalizeLoudness(samples: Int16Array): Int16Array {
  const audibleSamples = samples.filter(isAudible);
  const energy = audibleSamples.reduce((sum, sample) => sum + sample ** 2, 0);
  const peak = audibleSamples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const gain = Math.min(TARGET_RMS / Math.sqrt(energy / audibleSamples.length), MAX_PEAK / peak);
  return samples.map((sample) => Math.round(sample * gain));
}
