import type { Line } from '@/domain/catalog/catalog.types';
import type { PracticeEvent } from '@/domain/practice/practice.types';
import type { HeardWord } from '@/domain/scoring/scoring.types';
import type { PracticeOptions } from '@/domain/settings/settings';
import type { Services } from '@/services/services.types';

/** The inputs of one run through one line. */
export interface Turn {
  services: Services;
  line: Line;
  options: PracticeOptions;
  isFeedbackEnabled: boolean;
  /** Aborts when the turn is discarded. */
  signal: AbortSignal;
  /** Aborts with `signal`, and when Next ends the response early. It also stops playback. */
  windowSignal: AbortSignal;
  getPartialWords: () => HeardWord[];
  /** Ignores events once `signal` has aborted. */
  dispatch: (event: PracticeEvent) => void;
}

export class TurnCancelledError extends Error {}

export function throwIfCancelled({ signal, line }: Turn): void {
  if (signal.aborted) throw new TurnCancelledError(`Turn cancelled: lineId=${line.id}`);
}
