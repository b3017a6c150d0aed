import {
  createAudioPlayer as createNativePlayer,
  type AudioPlayer as NativePlayer,
  type AudioStatus,
} from 'expo-audio';

import type { PlaybackOutcome, PlaybackRequest } from './audio.types';

const POSITION_INTERVAL_MS = 40;
/** The longest time that a clip may take to start, or stay at one position. */
const STALL_TIMEOUT_MS = 5000;
/** iOS can report the stop at the end of a file before it reports `didJustFinish`. */
const END_TOLERANCE_SEC = 0.05;

/**
 * One clip on a native player of its own. Every outcome releases the player, because expo-audio
 * resumes a player that it still holds when a call ends or the app returns to the foreground.
 */
export class ClipPlayback {
  readonly outcome: Promise<PlaybackOutcome>;
  private resolveOutcome: (outcome: PlaybackOutcome) => void = () => {};
  private phase: 'loading' | 'starting' | 'playing' | 'settled' = 'loading';
  private player: NativePlayer | null = null;
  private statusSubscription: { remove(): void } | null = null;
  private positionMs: number | null = null;
  private positionTimer: ReturnType<typeof setInterval> | undefined;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly handleAbort = (): void => this.settle('aborted');

  constructor(private readonly request: PlaybackRequest) {
    this.outcome = new Promise((resolve) => {
      this.resolveOutcome = resolve;
    });
    request.signal.addEventListener('abort', this.handleAbort);
    this.restartStallTimer();
  }

  load(): void {
    if (this.phase === 'settled') return;
    try {
      // By default iOS deactivates the session when a clip ends, which stops a running capture.
      const player = createNativePlayer(null, { keepAudioSessionActive: true });
      this.player = player;
      // A load error is reported in a single event, so the listener precedes the source.
      this.statusSubscription = player.addListener('playbackStatusUpdate', (status) =>
        this.handleStatus(player, status),
      );
      player.replace({ uri: this.request.uri });
    } catch {
      this.settle('failed');
    }
  }

  /** Silences the clip and resolves `outcome`. Only the first call has an effect. */
  settle(outcome: PlaybackOutcome): void {
    if (this.phase === 'settled') return;
    this.phase = 'settled';
    this.resolveOutcome(outcome);
    clearInterval(this.positionTimer);
    clearTimeout(this.stallTimer);
    this.request.signal.removeEventListener('abort', this.handleAbort);
    this.statusSubscription?.remove();
    this.player?.pause();
    this.player?.remove();
    this.player?.release();
  }

  private handleStatus(player: NativePlayer, status: AudioStatus): void {
    if (status.error) {
      this.settle('failed');
    } else if (status.didJustFinish) {
      this.settle('finished');
    } else if (this.phase === 'loading' && status.isLoaded) {
      this.startPlayer(player).catch(() => this.settle('failed'));
    } else if (this.phase === 'starting' && status.playing) {
      this.trackPosition(player);
    } else if (this.phase === 'playing' && !status.playing && player.paused) {
      const isAtEnd = status.duration - status.currentTime <= END_TOLERANCE_SEC;
      this.settle(isAtEnd ? 'finished' : 'interrupted');
    }
  }

  private async startPlayer(player: NativePlayer): Promise<void> {
    const { range, speed } = this.request;
    this.phase = 'starting';
    // 'high' is the only quality that keeps the pitch in every implementation of expo-audio.
    player.setPlaybackRate(speed, 'high');
    // The default seek tolerance on iOS is infinite.
    if (range) await player.seekTo(range.startMs / 1000, 0, 0);
    if (this.phase !== 'starting') return;

    try {
      player.play();
    } catch {
      // On iOS, `play` reactivates the session, which throws during a call.
      this.settle('interrupted');
    }
  }

  /** Polls, because the rate of status events depends on the platform and on the speed. */
  private trackPosition(player: NativePlayer): void {
    this.phase = 'playing';
    this.positionTimer = setInterval(() => this.reportPosition(player), POSITION_INTERVAL_MS);
    this.reportPosition(player);
  }

  private reportPosition(player: NativePlayer): void {
    const { onPosition, range } = this.request;
    const positionMs = Math.round(player.currentTime * 1000);
    if (range && positionMs >= range.endMs) {
      this.settle('finished');
      return;
    }
    if (positionMs !== this.positionMs) this.restartStallTimer();
    this.positionMs = positionMs;
    onPosition?.(positionMs);
  }

  private restartStallTimer(): void {
    clearTimeout(this.stallTimer);
    this.stallTimer = setTimeout(() => this.settle('failed'), STALL_TIMEOUT_MS);
  }
}
