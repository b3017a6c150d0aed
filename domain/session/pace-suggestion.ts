import { clampOptions, DELAY_RANGE, type Settings, SPEED_RANGE } from '@/domain/settings/settings';

import type { SessionSummary } from './session-summary';

const MIN_SUGGESTION_SCORE = 85;
const MIN_SUGGESTED_DELAY_SEC = 1;

/** A new value for one default in Settings. */
export interface PaceSuggestion {
  setting: 'delaySec' | 'speed';
  value: number;
}

function isReadyForFasterPace(
  { session, delayedPace }: SessionSummary,
  settings: Settings,
): boolean {
  return (
    session.sessionType === 'full' &&
    session.isFullyScored &&
    session.avgScore !== null &&
    session.avgScore >= MIN_SUGGESTION_SCORE &&
    delayedPace !== null &&
    delayedPace.delaySec <= settings.delaySec &&
    delayedPace.speed >= settings.speed
  );
}

/**
 * Returns one step beyond the defaults in `settings`. A session that was easier than the defaults
 * yields null, so applying a suggestion does not produce a second one.
 */
export function suggestPace(summary: SessionSummary, settings: Settings): PaceSuggestion | null {
  if (!isReadyForFasterPace(summary, settings)) return null;

  const { delaySec, speed } = clampOptions({
    ...settings,
    delaySec: settings.delaySec - DELAY_RANGE.step,
    speed: settings.speed + SPEED_RANGE.step,
  });
  if (delaySec >= MIN_SUGGESTED_DELAY_SEC) return { setting: 'delaySec', value: delaySec };
  return speed > settings.speed ? { setting: 'speed', value: speed } : null;
}
