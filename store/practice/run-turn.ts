import type { TurnResult } from '@/domain/practice/practice.types';
import {
  CAPTURE_TAIL_MS,
  getCountdownMs,
  getExtensionLimitMs,
  getPlaybackMs,
} from '@/domain/practice/turn-timing';
import { waitForTimeout } from '@/utils/wait-for-timeout';

import { startCapture } from './capture';
import { waitForResponse } from './response-window';
import { throwIfCancelled, type Turn } from './turn';

const PLAYBACK_FAILURE: TurnResult = { kind: 'skipped', cause: 'playbackFailure' };

/** Plays, captures and scores one line. Throws TurnCancelledError once `turn.signal` aborts. */
export async function runTurn(turn: Turn): Promise<TurnResult> {
  const uri = await turn.services.audioAssets.resolveUri(turn.line);
  throwIfCancelled(turn);

  if (uri === null) return { kind: 'skipped', cause: 'damagedAsset' };
  if (turn.line.speaker === 'narrator') return runNarratorTurn(turn, uri);
  if (turn.options.mode === 'delayed') return runDelayedTurn(turn, uri);
  return runSimultaneousTurn(turn, uri);
}

async function runNarratorTurn(turn: Turn, uri: string): Promise<TurnResult> {
  const hasPlayed = await playLine(turn, uri);
  return hasPlayed ? { kind: 'narrated' } : PLAYBACK_FAILURE;
}

async function runDelayedTurn(turn: Turn, uri: string): Promise<TurnResult> {
  const { line, options } = turn;
  const hasPlayed = await playLine(turn, uri);
  if (!hasPlayed) return PLAYBACK_FAILURE;

  const windowMs = getCountdownMs(options) + getExtensionLimitMs(line, options);
  const capture = await startCapture(turn, windowMs);
  await waitForResponse(turn, capture.isOpen);
  throwIfCancelled(turn);

  turn.dispatch({ type: 'windowClosed' });
  return capture.finish();
}

async function runSimultaneousTurn(turn: Turn, uri: string): Promise<TurnResult> {
  const windowMs = getPlaybackMs(turn.line, turn.options) + CAPTURE_TAIL_MS;
  const capture = await startCapture(turn, windowMs);
  const hasPlayed = await playLine(turn, uri);
  if (!hasPlayed) {
    turn.services.recognizer.abort();
    return PLAYBACK_FAILURE;
  }

  turn.dispatch({ type: 'windowClosed' });
  await waitForTimeout(CAPTURE_TAIL_MS, turn.windowSignal);
  throwIfCancelled(turn);
  return capture.finish();
}

/** Returns false when the clip fails to load or to finish. */
async function playLine(turn: Turn, uri: string): Promise<boolean> {
  const outcome = await turn.services.audioPlayer.play({
    uri,
    speed: turn.options.speed,
    signal: turn.windowSignal,
    onPosition: (positionMs) => turn.dispatch({ type: 'positionChanged', positionMs }),
  });
  const isRequestedStop = outcome === 'aborted' && turn.windowSignal.aborted;
  const isInterrupted = outcome !== 'finished' && outcome !== 'failed' && !isRequestedStop;
  if (isInterrupted) turn.dispatch({ type: 'pauseRequested' });
  throwIfCancelled(turn);
  return outcome !== 'failed';
}
