import { useState } from 'react';

import type { Line } from '@/domain/catalog/catalog.types';
import { createLineClip } from '@/domain/catalog/clips';

import { useClipPlayer } from './useClipPlayer';
import { useSettings } from './useSettings';

interface DialoguePlayer {
  activeLineId: string | null;
  isPlayingAll: boolean;
  playAll: () => void;
  toggleLine: (line: Line) => void;
  stopPlayback: () => void;
}

/** Plays one line or the whole dialogue at the default speed, without a session. */
export function useDialoguePlayer(lines: Line[]): DialoguePlayer {
  const { speed } = useSettings().settings;
  const { activeClipId, playClips, toggleClip, stopPlayback } = useClipPlayer();
  const [scope, setScope] = useState<'line' | 'dialogue'>('line');

  return {
    activeLineId: activeClipId,
    isPlayingAll: scope === 'dialogue' && activeClipId !== null,
    playAll() {
      setScope('dialogue');
      playClips(lines.map((line) => createLineClip(line, speed)));
    },
    toggleLine(line) {
      setScope('line');
      toggleClip(createLineClip(line, speed));
    },
    stopPlayback,
  };
}
