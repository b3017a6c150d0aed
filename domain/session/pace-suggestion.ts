import { clampOptions, DELAY_RANGE, type Settings, SPEED_RANGE } from '@/domain/settings/settings';

import type { SessionSummary } from './session-summary';

const MIN_SUGGESTION_SCORE = 85;
const MIN_SUGGESTED_DELAY_SEC = 1;

/** A new value for one default in Settings. */
export interface PaceSuggestion {
  setting: 'delaySec' | 'speed';
  value: number;
}

function isReadyForFasterPace({ session, isDelayedThroughout }: SessionSummary): boolean {
  return (
    session.sessionType === 'full' &&
    session.isFullyScored &&
    session.avgScore !== null &&
    session.avgScore >= MIN_SUGGESTION_SCORE &&
    isDelayedThroughout
  );
}

/** Returns one step beyond the defaults in `settings`, if the session earned it. */
export function suggestPace(summary: SessionSummary, settings: Settings): PaceSuggestion | null {
  if (!isReadyForFasterPace(summary)) return null;

  const { delaySec, speed } = clampOptions({
    ...settings,
    delaySec: settings.delaySec - DELAY_RANGE.step,
    speed: settings.speed + SPEED_RANGE.step,
  });
  if (delaySec >= MIN_SUGGESTED_DELAY_SEC) return { setting: 'delaySec', value: delaySec };
  return speed > settings.speed ? { setting: 'speed', value: speed } : null;
}
