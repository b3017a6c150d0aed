import { Asset } from 'expo-asset';

import { AUDIO_MODULES } from '@/assets/audio-modules';
import type { AudioAsset, Line } from '@/domain/catalog/catalog.types';
import { createAudioPlayer } from '@/services/audio/audio-player.service';
import type { AudioAssets, AudioPlayer } from '@/services/audio/audio.types';

import { emitPendingInterruption } from './preview-environment';
import { previewStore } from './preview-store';

const CORRUPT_LINE_ORDER = 2;
const INTERRUPTION_DELAY_MS = 1000;

export interface PlayedLine {
  line: Line;
  uri: string;
  speed: number;
}

const linesByUri = new Map<string, Line>();
let playedLine: PlayedLine | null = null;

function isLine(asset: AudioAsset): asset is Line {
  return 'speaker' in asset;
}

function isCorrupt(asset: AudioAsset): boolean {
  const { corruptClip } = previewStore.getState();
  if (corruptClip === 'one') return isLine(asset) && asset.order === CORRUPT_LINE_ORDER;
  return corruptClip === 'all';
}

/** A browser has no files to check, so the panel decides which clips are corrupt. */
export const previewAudioAssets: AudioAssets = {
  async resolveUri(asset) {
    const moduleId = AUDIO_MODULES[asset.audioFile];
    if (moduleId === undefined || isCorrupt(asset)) return null;
    const { uri } = Asset.fromModule(moduleId);
    if (isLine(asset)) linesByUri.set(uri, asset);
    return uri;
  },
};

// A browser has no audio session to configure.
const audioPlayer = createAudioPlayer({ activate: async () => {}, deactivate: async () => {} });

/** The app's real player, observed so that the scripted recognizer knows which line to repeat. */
export const previewAudioPlayer: AudioPlayer = {
  ...audioPlayer,
  play(request) {
    const { uri, speed } = request;
    const line = linesByUri.get(uri);
    if (line) playedLine = { line, uri, speed };
    // An interruption from the URL occurs during the first clip.
    setTimeout(emitPendingInterruption, INTERRUPTION_DELAY_MS);
    return audioPlayer.play(request);
  },
};

export function getPlayedLine(): PlayedLine | null {
  return playedLine;
}
