import type { AudioEnvironment } from '@/services/audio/audio.types';

import { Emitter } from './emitter';
import { previewStore } from './preview-store';

const interruptions = new Emitter();

/** Emits the selected interruption, if any, and resets the selection. */
export function emitPendingInterruption(): void {
  const { interruption, headphones } = previewStore.getState();
  if (interruption === 'none') return;
  previewStore.setState({
    interruption: 'none',
    headphones: interruption === 'unplug' ? 'off' : headphones,
  });
  interruptions.emit();
}

previewStore.subscribe(emitPendingInterruption);

export const previewAudioEnvironment: AudioEnvironment = {
  hasHeadphones: () => previewStore.getState().headphones === 'on',
  onInterruption: interruptions.subscribe,
};
