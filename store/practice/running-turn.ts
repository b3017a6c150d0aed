import { GAP_MS } from '@/domain/practice/turn-timing';
import { waitForTimeout } from '@/utils/wait-for-timeout';

import { runTurn } from './run-turn';
import { type Turn, TurnCancelledError } from './turn';

export interface RunningTurn {
  /** Ends the response window early; the turn still reports its result. */
  closeWindow(): void;
  /** Stops playback and capture; the turn dispatches nothing further. */
  cancel(): void;
}

export function startTurn(inputs: Omit<Turn, 'signal' | 'windowSignal'>): RunningTurn {
  const turnController = new AbortController();
  const windowController = new AbortController();
  const turn: Turn = {
    ...inputs,
    signal: turnController.signal,
    windowSignal: windowController.signal,
    dispatch(event) {
      if (!turnController.signal.aborted) inputs.dispatch(event);
    },
  };
  void runTurnAndGap(turn);

  return {
    closeWindow: () => windowController.abort(),
    cancel() {
      turnController.abort();
      windowController.abort();
      inputs.services.recognizer.abort();
    },
  };
}

async function runTurnAndGap(turn: Turn): Promise<void> {
  try {
    const result = await runTurn(turn);
    turn.dispatch({ type: 'turnFinished', result });
    await waitForTimeout(GAP_MS[result.kind], turn.signal);
    turn.dispatch({ type: 'gapElapsed' });
  } catch (error) {
    if (!(error instanceof TurnCancelledError)) throw error;
  }
}
