import { useEffect } from 'react';
import { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { type ColorName, durationsMs, FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import { PASS_SCORE } from '@/domain/progress/pass-score';
import tw from '@/lib/tw';

import { Ring } from './Ring';
import { Typography } from './Typography';

const LOW_SCORE = 40;

export function getScoreColor(score: number): ColorName {
  if (score >= PASS_SCORE) return 'good';
  return score >= LOW_SCORE ? 'weak' : 'missed';
}

interface ScoreRingProps {
  /** 0–100. */
  score: number;
  diameter?: number;
  caption?: string;
  isAnimated?: boolean;
}

export function ScoreRing({ score, diameter = 44, caption, isAnimated = false }: ScoreRingProps) {
  const fraction = useSharedValue(isAnimated ? 0 : score / 100);
  useEffect(() => {
    fraction.set(withTiming(score / 100, { duration: isAnimated ? durationsMs.scoreReveal : 0 }));
  }, [fraction, isAnimated, score]);

  const fontSize = Math.round(diameter * (score === 100 ? 0.29 : 0.33));
  return (
    <View accessible role="img" aria-label={`Score ${score}`}>
      <Ring
        fraction={fraction}
        diameter={diameter}
        strokeWidth={Math.round(diameter / 11)}
        color={getScoreColor(score)}
      >
        <Typography
          variant="heading"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
        >
          {score}
        </Typography>
        {caption && (
          <Typography
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            style={tw`-mt-1.5`}
          >
            {caption}
          </Typography>
        )}
      </Ring>
    </View>
  );
}
