import { isSilent } from '@/domain/practice/practice-selectors';
import type { ScoredResult } from '@/domain/practice/practice.types';
import { PASS_SCORE } from '@/domain/progress/pass-score';

export function describeScore(result: ScoredResult): string {
  if (isSilent(result)) return "Didn't catch that";
  if (result.score === 100) return 'Every word clear';
  return result.score >= PASS_SCORE ? 'Nearly there' : 'Worth another go';
}
