import type { AudioAsset, TimeRange } from '@/domain/catalog/catalog.types';

export interface PlaybackRequest {
  uri: string;
  /** Playback rate; the pitch is kept. */
  speed: number;
  /** Plays only this part of the file. */
  range?: TimeRange;
  signal: AbortSignal;
  /** Receives the position in the file when sound starts, then at least every 50 ms. */
  onPosition?: (positionMs: number) => void;
}

/** `interrupted`: the system stopped the clip. `failed`: a load error or a timeout. */
export type PlaybackOutcome = 'finished' | 'aborted' | 'interrupted' | 'failed';

export interface AudioPlayer {
  /**
   * Plays one clip and never rejects. At most one clip is active: a new request aborts the
   * previous one. Aborting silences the clip synchronously.
   */
  play(request: PlaybackRequest): Promise<PlaybackOutcome>;
  /** Aborts the active clip and returns the audio session to other apps until the next `play`. */
  releaseSession(): Promise<void>;
}

export interface AudioAssets {
  /** Returns a playable URI, or null when the file is missing or corrupt. Never rejects. */
  resolveUri(asset: AudioAsset): Promise<string | null>;
}

export interface AudioEnvironment {
  hasHeadphones(): boolean;
  /** Reports the start of a call and the loss of headphones. Returns the unsubscribe function. */
  onInterruption(listener: () => void): () => void;
}
