import { getScenarioLines, SCENARIOS } from '@/domain/catalog/catalog';
import type { Line } from '@/domain/catalog/catalog.types';
import type { AudioPlayer, PlaybackOutcome, PlaybackRequest } from '@/services/audio/audio.types';

import { getAssetUri } from './audio-assets.fake';

const POSITION_INTERVAL_MS = 50;
/** The duration of a file that is not a catalogue line, such as a recording. */
const DEFAULT_DURATION_MS = 2000;

const LINES_BY_URI = new Map(
  SCENARIOS.flatMap(({ id }) => getScenarioLines(id)).map((line) => [getAssetUri(line), line]),
);

interface LoggedRequest extends PlaybackRequest {
  /** Undefined for a word track or a recording. */
  line: Line | undefined;
}

export class FakeAudioPlayer implements AudioPlayer {
  /** Every request that was not already aborted, oldest first. */
  readonly requests: LoggedRequest[] = [];
  /** How many requests arrived while another clip was active. */
  overlapCount = 0;
  isSessionActive = false;
  /** While set, every clip ends with this outcome before it makes a sound. */
  loadOutcome: 'failed' | 'interrupted' | null = null;
  private settleActiveClip: ((outcome: PlaybackOutcome) => void) | null = null;

  get isPlaying(): boolean {
    return this.settleActiveClip !== null;
  }

  get latestLine(): Line | undefined {
    return this.requests.findLast(({ line }) => line)?.line;
  }

  async play(request: PlaybackRequest): Promise<PlaybackOutcome> {
    if (request.signal.aborted) return 'aborted';
    if (this.isPlaying) this.overlapCount += 1;
    this.endClip('aborted');

    const line = LINES_BY_URI.get(request.uri);
    this.requests.push({ ...request, line });
    this.isSessionActive = true;
    return this.loadOutcome ?? this.runClip(request, line?.durationMs ?? DEFAULT_DURATION_MS);
  }

  async releaseSession(): Promise<void> {
    this.endClip('aborted');
    this.isSessionActive = false;
  }

  /** Ends the active clip, if there is one, with `outcome`. */
  endClip(outcome: PlaybackOutcome): void {
    this.settleActiveClip?.(outcome);
  }

  private runClip(request: PlaybackRequest, durationMs: number): Promise<PlaybackOutcome> {
    const { speed, signal, onPosition } = request;
    const { startMs, endMs } = request.range ?? { startMs: 0, endMs: durationMs };
    let positionMs = startMs;
    const positionTimer = setInterval(() => {
      positionMs += POSITION_INTERVAL_MS * speed;
      onPosition?.(positionMs);
    }, POSITION_INTERVAL_MS);
    const playbackMs = Math.round((endMs - startMs) / speed);
    const endTimer = setTimeout(() => this.endClip('finished'), playbackMs);
    const handleAbort = () => this.endClip('aborted');
    signal.addEventListener('abort', handleAbort);

    return new Promise((resolve) => {
      this.settleActiveClip = (outcome) => {
        this.settleActiveClip = null;
        clearInterval(positionTimer);
        clearTimeout(endTimer);
        signal.removeEventListener('abort', handleAbort);
        resolve(outcome);
      };
      onPosition?.(positionMs);
    });
  }
}
