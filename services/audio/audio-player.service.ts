import type { AudioPlayer, PlaybackOutcome, PlaybackRequest } from './audio.types';
import { ClipPlayback } from './clip-playback';

export interface PlaybackSession {
  /** Called before every clip, so it must do nothing when the session is already active. */
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export function createAudioPlayer(audioSession: PlaybackSession): AudioPlayer {
  let latestPlayback: ClipPlayback | null = null;

  function play(request: PlaybackRequest): Promise<PlaybackOutcome> {
    if (request.signal.aborted) return Promise.resolve('aborted');

    latestPlayback?.settle('aborted');
    const playback = new ClipPlayback(request);
    latestPlayback = playback;
    audioSession.activate().then(
      () => playback.load(),
      // iOS refuses to activate the session during a call.
      () => playback.settle('interrupted'),
    );
    return playback.outcome;
  }

  async function releaseSession(): Promise<void> {
    latestPlayback?.settle('aborted');
    await audioSession.deactivate();
  }

  return { play, releaseSession };
}
