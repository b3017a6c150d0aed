import { View } from 'react-native';

import { Card, getScoreColor, Tag, Typography } from '@/components/ui';
import { LineText } from '@/components/words/LineText';
import { MODE_LABELS } from '@/constants/labels';
import { splitDisplayWords } from '@/domain/scoring';
import type { AttemptDetail } from '@/domain/session/session-detail';
import tw from '@/lib/tw';
import { formatSpeed } from '@/utils/format';

interface AttemptCardProps {
  attempt: AttemptDetail;
}

export function AttemptCard({ attempt }: AttemptCardProps) {
  const { attemptNo, mode, speed, score, scoredWords, lineText, recognizedText } = attempt;
  const words = scoredWords ?? splitDisplayWords(lineText).map((text) => ({ text }));

  return (
    <Card style={tw`mb-2 gap-1 py-3`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
        <Typography variant="caption" color="secondary">
          Attempt {attemptNo} · {MODE_LABELS[mode]} · {formatSpeed(speed)}
        </Typography>
        {score === null ? (
          <Tag label="No score" />
        ) : (
          <Tag label={`Score ${score}`} color={getScoreColor(score)} />
        )}
      </View>
      <LineText words={words} fontSize={18} />
      {recognizedText !== null && (
        <Typography variant="detail" color="secondary">
          {recognizedText === '' ? "Didn't catch that" : `Heard: ${recognizedText}`}
        </Typography>
      )}
    </Card>
  );
}
