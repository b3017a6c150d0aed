import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Card, IconDisc, ScoreRing, Typography } from '@/components/ui';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import { isSilent } from '@/domain/practice/practice-selectors';
import type { AttemptResult } from '@/domain/practice/practice.types';
import { markTranscript } from '@/domain/scoring';
import { useIsCompact } from '@/hooks/useIsCompact';
import tw from '@/lib/tw';

import { describeScore } from './describe-score';

interface ResultProps {
  lineText: string;
  result: AttemptResult;
}

function ResultDetail({ lineText, result }: ResultProps) {
  if (result.kind === 'unscored') {
    return result.problem ? 'No score for this line.' : 'Did you match the voice?';
  }
  if (isSilent(result)) return 'Speak up, or hold your phone a little closer.';
  return (
    <>
      Heard:
      {markTranscript(lineText, result.heardWords).map(({ text, status }, index) => (
        <Text key={index} style={status && status !== 'good' && tw`font-label text-${status}`}>
          {` ${text}`}
        </Text>
      ))}
    </>
  );
}

interface ResultCardProps extends ResultProps {
  /** Actions below the result. */
  children: ReactNode;
}

export function ResultCard({ lineText, result, children }: ResultCardProps) {
  const isCompact = useIsCompact();
  const diameter = isCompact ? 52 : 68;

  return (
    <Card style={isCompact ? tw`gap-2 p-2.5` : tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3.5`}>
        {result.kind === 'scored' ? (
          <ScoreRing score={result.score} diameter={diameter} isAnimated />
        ) : (
          <IconDisc icon="checkmark" color="primary" diameter={diameter} />
        )}
        <View style={tw`flex-1`}>
          <Typography variant="subheading" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            {result.kind === 'scored' ? describeScore(result) : 'Line practised'}
          </Typography>
          <Typography
            variant={isCompact ? 'caption' : 'detail'}
            color="secondary"
            numberOfLines={isCompact ? 2 : 3}
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          >
            <ResultDetail lineText={lineText} result={result} />
          </Typography>
        </View>
      </View>
      {children}
    </Card>
  );
}
