import { usePracticeState } from '@/contexts/PracticeContext';
import { isRunning } from '@/domain/practice/practice-selectors';
import type { PracticeState } from '@/domain/practice/practice.types';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { describeScore } from './describe-score';
import { selectBanner } from './practice-banners';

/** While the session runs, only a word or two fit into the gap before the next line plays. */
function selectAnnouncement(state: PracticeState): string | null {
  const { result } = state;
  if (result === null || result.kind === 'narrated') return null;
  if (result.kind === 'skipped') return 'Line skipped';

  const banner = selectBanner(state);
  if (banner && !isRunning(state)) return banner.message;
  if (state.hasSaveFailed) return 'Not saved';
  if (result.kind === 'unscored') return result.problem && 'No score';
  return isRunning(state) ? `${result.score}` : `${describeScore(result)}. Score ${result.score}.`;
}

/** Tells a screen reader how a turn ended, once its audio and capture are over. */
export function TurnAnnouncement() {
  useAnnouncement(usePracticeState(selectAnnouncement));
  return null;
}
