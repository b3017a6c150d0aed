import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Clip } from '@/domain/catalog/clips';
import { GAP_MS } from '@/domain/practice/turn-timing';
import type { PlaybackOutcome } from '@/services/audio/audio.types';
import { waitForTimeout } from '@/utils/wait-for-timeout';

import { useAppStateChange } from './useAppStateChange';
import { useShowToast } from './useShowToast';

export interface ClipPlayer {
  activeClipId: string | null;
  /** Plays `clips` in order, replacing whatever this player was playing. */
  playClips: (clips: Clip[]) => void;
  stopPlayback: () => void;
  /** Plays `clip`, or stops it if it is the active one. */
  toggleClip: (clip: Clip) => void;
}

/** Plays audio outside a turn. It stops on leaving the screen or the app, and on an interruption. */
export function useClipPlayer(): ClipPlayer {
  const { audioAssets, audioEnvironment, audioPlayer, historyStore } = useRuntime();
  const showToast = useShowToast();
  const [activeClipId, setActiveClipId] = useState<string | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  const stopPlayback = useCallback(() => {
    if (!abortControllerRef.current) return;
    abortControllerRef.current.abort();
    abortControllerRef.current = null;
    setActiveClipId(null);
    // Practice releases the audio session itself; a release here could end its next turn's clip.
    if (historyStore.getState().openSessionId === null) void audioPlayer.releaseSession();
  }, [audioPlayer, historyStore]);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));
  const isPlaying = activeClipId !== null;
  useEffect(() => {
    if (isPlaying) return audioEnvironment.onInterruption(stopPlayback);
  }, [audioEnvironment, isPlaying, stopPlayback]);
  useAppStateChange((isActive) => {
    if (!isActive) stopPlayback();
  });

  async function playClip(clip: Clip, signal: AbortSignal): Promise<PlaybackOutcome> {
    const { source, range, speed = 1 } = clip;
    const uri = typeof source === 'string' ? source : await audioAssets.resolveUri(source);
    return uri === null ? 'failed' : audioPlayer.play({ uri, range, speed, signal });
  }

  async function playInOrder(clips: Clip[], signal: AbortSignal): Promise<void> {
    for (const [index, clip] of clips.entries()) {
      if (index > 0) await waitForTimeout(GAP_MS.narrated, signal);
      if (signal.aborted) return;
      setActiveClipId(clip.id);
      const outcome = await playClip(clip, signal);
      if (signal.aborted) return;
      if (outcome === 'failed') showToast("Couldn't play that audio.");
      else if (outcome !== 'finished') break;
    }
    stopPlayback();
  }

  function playClips(clips: Clip[]): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    void playInOrder(clips, abortControllerRef.current.signal);
  }

  function toggleClip(clip: Clip): void {
    if (clip.id === activeClipId) stopPlayback();
    else playClips([clip]);
  }

  return { activeClipId, playClips, stopPlayback, toggleClip };
}
