import { View } from 'react-native';

import { Typography } from '@/components/ui';
import { CATEGORY_STYLES } from '@/constants/labels';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import type { Category } from '@/domain/catalog/catalog.types';
import { useIsCompact } from '@/hooks/useIsCompact';
import tw from '@/lib/tw';

import { ScenarioTile } from './ScenarioTile';

interface ScenarioHeadingProps {
  scenarioId: string;
  category: Category;
  title: string;
}

export function ScenarioHeading({ scenarioId, category, title }: ScenarioHeadingProps) {
  const isCompact = useIsCompact();
  const { label, color } = CATEGORY_STYLES[category];

  return (
    <View style={tw`flex-row items-center gap-3.5`}>
      <ScenarioTile scenarioId={scenarioId} category={category} size={isCompact ? 52 : 64} />
      <View style={tw`flex-1`}>
        <Typography variant="overline" color={color}>
          {label}
        </Typography>
        <Typography
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
          isFrench
        >
          {title}
        </Typography>
      </View>
    </View>
  );
}
