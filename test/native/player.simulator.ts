import type { AudioPlayerOptions, AudioStatus, PitchCorrectionQuality } from 'expo-audio';

import { audioFocusSimulator } from './audio-focus.simulator';
import { storage } from './file-system.simulator';
import { NativeEmitter } from './native-emitter';
import { phone } from './phone-state';
import { respondLater } from './respond-later';

export const CLIP_DURATION_MS = 3000;
export const LOAD_MS = 20;
const TICK_MS = 10;
const IOS_DEACTIVATION_DELAY_MS = 100;

/** Follows AudioPlayer.swift and BaseAudioPlayer.kt in expo-audio. */
export class SimulatedPlayer extends NativeEmitter {
  paused = true;
  isReleased = false;
  /** When set, the player neither finishes loading nor advances. */
  isStalled = false;
  pitchCorrectionQuality: PitchCorrectionQuality | undefined;
  private isRegistered = true;
  private isLoaded = false;
  private positionMs = 0;
  private rate = 1;
  private tickTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly options: AudioPlayerOptions) {
    super();
  }

  get currentTime() {
    this.assertNotReleased();
    return this.positionMs / 1000;
  }

  replace({ uri }: { uri: string }) {
    if (phone.os === 'android') this.emitStatus();
    setTimeout(() => {
      if (this.isStalled) return;
      this.isLoaded = uri.startsWith('file://') && storage.files.has(uri);
      this.emitStatus({ error: this.isLoaded ? null : 'Source error' });
    }, LOAD_MS);
  }

  setPlaybackRate(rate: number, pitchCorrectionQuality?: PitchCorrectionQuality) {
    this.rate = rate;
    this.pitchCorrectionQuality = pitchCorrectionQuality;
  }

  seekTo(seconds: number, toleranceBeforeMs = Infinity) {
    return respondLater(() => {
      const errorMs = phone.os === 'ios' ? toleranceBeforeMs : 0;
      this.positionMs = Math.max(0, seconds * 1000 - errorMs);
      this.emitStatus();
    });
  }

  play() {
    this.assertNotReleased();
    if (phone.os === 'ios' && phone.isCallActive) throw new Error('Audio session is in use');
    if (phone.os === 'android' && !phone.isSessionActive) return;
    if (phone.os === 'android') {
      audioFocusSimulator.requestTransientFocus('expoAudio', () => this.pause());
    }
    this.paused = false;
    this.tickTimer = setInterval(() => this.advancePosition(), TICK_MS);
    this.emitStatus();
  }

  pause() {
    this.assertNotReleased();
    this.stopPlayback();
    this.emitStatus();
    if (phone.os === 'ios' && !this.options.keepAudioSessionActive) {
      setTimeout(() => {
        phone.isSessionActive = false;
        phone.isMicrophoneOpen = false;
      }, IOS_DEACTIVATION_DELAY_MS);
    }
  }

  remove() {
    this.isRegistered = false;
  }

  release() {
    this.isReleased = true;
  }

  /** What the library does when a call ends or the app returns to the foreground. */
  resumeIfRegistered() {
    if (this.isRegistered) this.play();
  }

  private advancePosition() {
    if (this.isStalled) return;
    this.positionMs = Math.min(CLIP_DURATION_MS, this.positionMs + TICK_MS * this.rate);
    if (this.positionMs < CLIP_DURATION_MS) return;
    // On iOS, the time observer can report the stop before the end notification arrives.
    if (phone.os === 'ios') this.pause();
    this.stopPlayback();
    this.emitStatus({ didJustFinish: true });
  }

  private stopPlayback() {
    // Android ignores `keepAudioSessionActive`.
    if (!this.paused) audioFocusSimulator.abandonFocus('expoAudio');
    this.paused = true;
    clearInterval(this.tickTimer);
  }

  private emitStatus(overrides: Partial<AudioStatus> = {}) {
    this.emit('playbackStatusUpdate', {
      isLoaded: this.isLoaded,
      playing: !this.paused,
      currentTime: this.positionMs / 1000,
      duration: this.isLoaded ? CLIP_DURATION_MS / 1000 : 0,
      didJustFinish: false,
      error: null,
      ...overrides,
    } satisfies Partial<AudioStatus>);
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error('Native player was used after release');
  }
}
