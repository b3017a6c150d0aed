import { Mutex } from 'async-mutex';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { RepliqueDevice } from '@/modules/replique-device';

import type { PlaybackSession } from './audio-player.service';

export interface CaptureSession {
  /** Activates the session and keeps its configuration unchanged until `endCapture`. */
  beginCapture(): Promise<void>;
  /** Applies a `deactivate` that was requested during the capture. Never rejects. */
  endCapture(): Promise<void>;
}

/**
 * The one audio session that playback and capture share. It is activated for playback only, so
 * listening never involves the microphone. On iOS the recognizer switches it to `playAndRecord`
 * before a capture, and it keeps that category until it is deactivated.
 */
export function createAudioSession(): PlaybackSession & CaptureSession {
  const mutex = new Mutex();
  let isActive = false;
  let isCapturing = false;
  let isDeactivationRequested = false;

  function activate(): Promise<void> {
    isDeactivationRequested = false;
    return mutex.runExclusive(async () => {
      // expo-audio abandons its own focus after each clip, which would resume other apps' audio.
      // This precedes the `isActive` check because an active session can lose the focus.
      if (Platform.OS === 'android') RepliqueDevice.requestAudioFocus();
      if (isActive) return;
      // Android behaves this way by default, and there the call also turns the speakerphone on.
      if (Platform.OS === 'ios') {
        await setAudioModeAsync({ interruptionMode: 'doNotMix', playsInSilentMode: true });
        // The countdown ends with a haptic while the microphone is open.
        RepliqueDevice.allowHapticsDuringRecording();
      }
      await setIsAudioActiveAsync(true);
      isActive = true;
    });
  }

  function applyRequestedDeactivation(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!isDeactivationRequested || !isActive || isCapturing) return;
      isActive = false;
      try {
        if (Platform.OS === 'android') RepliqueDevice.abandonAudioFocus();
        await setIsAudioActiveAsync(false);
      } catch (error) {
        console.warn('Audio session deactivation failed', error);
      }
    });
  }

  function deactivate(): Promise<void> {
    isDeactivationRequested = true;
    return applyRequestedDeactivation();
  }

  function beginCapture(): Promise<void> {
    isCapturing = true;
    return activate();
  }

  function endCapture(): Promise<void> {
    isCapturing = false;
    return applyRequestedDeactivation();
  }

  return { activate, deactivate, beginCapture, endCapture };
}
