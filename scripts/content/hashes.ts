import { createHash } from 'node:crypto';

import type { LineAudioSource, WordTrackSource } from './content.types';

/** Increment after a change in audio/ that alters the output, so that every clip renders again. */
const RENDERER_VERSION = 1;

export function calculateMd5(data: Buffer | string): string {
  return createHash('md5').update(data).digest('hex');
}

export function calculateSourceHash(source: LineAudioSource | WordTrackSource): string {
  return calculateMd5(JSON.stringify([RENDERER_VERSION, source]));
}
