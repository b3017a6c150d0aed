import { View } from 'react-native';

import { IconButton, Typography } from '@/components/ui';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import { usePracticeState } from '@/contexts/PracticeContext';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import tw from '@/lib/tw';

import { LineProgressBar } from './LineProgressBar';

interface PracticeHeaderProps {
  title: string;
}

export function PracticeHeader({ title }: PracticeHeaderProps) {
  const navigation = useStackNavigation();
  const lineIndex = usePracticeState((state) => state.lineIndex);
  const lineCount = usePracticeState((state) => state.lines.length);

  return (
    <View style={tw`gap-2.5 px-5 pt-1`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconButton aria-label="Exit practice" icon="close" onPress={() => navigation.goBack()} />
        <Typography
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          style={tw`flex-1`}
          isFrench
        >
          {title}
        </Typography>
        <Typography
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        >
          Line {lineIndex + 1} of {lineCount}
        </Typography>
      </View>
      <LineProgressBar lineIndex={lineIndex} lineCount={lineCount} />
    </View>
  );
}
