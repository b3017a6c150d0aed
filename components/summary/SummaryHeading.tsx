import { View } from 'react-native';

import { IconDisc, ScoreRing, Tag, Typography } from '@/components/ui';
import { PASS_SCORE } from '@/domain/progress/pass-score';
import type { SessionSummary } from '@/domain/session/session-summary';
import { useIsCompact } from '@/hooks/useIsCompact';
import tw from '@/lib/tw';

function getTitle(score: number | null): string {
  if (score === null) return 'C’est fait\u00a0!';
  if (score === 100) return 'Parfait\u00a0!';
  return score >= PASS_SCORE ? 'Bien joué\u00a0!' : 'Ça vient\u00a0!';
}

function describeBestScore({ bestScoreOutcome, previousBestScore }: SessionSummary): string | null {
  switch (bestScoreOutcome) {
    case 'not_best':
      return `Your best is ${previousBestScore}.`;
    case 'retry':
      return "Retries don't count towards your best score.";
    case 'partly_scored':
      return "Some lines had no score, so this doesn't count as a best.";
    case 'new_best':
    case 'unscored':
      return null;
  }
}

interface SummaryHeadingProps {
  summary: SessionSummary;
}

export function SummaryHeading({ summary }: SummaryHeadingProps) {
  const diameter = useIsCompact() ? 104 : 136;
  const { avgScore, scenarioTitle } = summary.session;
  const bestScoreNote = describeBestScore(summary);

  return (
    <View style={tw`items-center pb-1`}>
      {avgScore === null ? (
        <IconDisc icon="checkmark-circle" color="primary" diameter={diameter} />
      ) : (
        <ScoreRing score={avgScore} diameter={diameter} caption="average" isAnimated />
      )}
      <Typography role="heading" variant="title" style={tw`mt-2.5`} isFrench>
        {getTitle(avgScore)}
      </Typography>
      <View style={tw`flex-row flex-wrap items-center justify-center gap-x-2`}>
        <Typography variant="detail" color="secondary" style={tw`text-center`} isFrench>
          {scenarioTitle}
        </Typography>
        {summary.bestScoreOutcome === 'new_best' && <Tag label="New best" color="primary" />}
      </View>
      {bestScoreNote && (
        <Typography variant="caption" color="secondary" style={tw`mt-0.5 text-center`}>
          {bestScoreNote}
        </Typography>
      )}
    </View>
  );
}
