import { View } from 'react-native';

import { Card, IconTile, SectionTitle, Typography } from '@/components/ui';
import { CATEGORY_STYLES } from '@/constants/labels';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import type { CategoryBest } from '@/domain/progress/progress.types';
import tw from '@/lib/tw';

interface CategoryBestsProps {
  categoryBests: CategoryBest[];
}

export function CategoryBests({ categoryBests }: CategoryBestsProps) {
  return (
    <View>
      <SectionTitle title="Best by category" />
      <View style={tw`flex-row flex-wrap justify-between gap-y-2.5`}>
        {categoryBests.map(({ category, bestScore }) => {
          const { label, icon, color } = CATEGORY_STYLES[category];
          return (
            <Card
              key={category}
              accessible
              aria-label={`${label}: ${bestScore === null ? 'no score yet' : `best score ${bestScore}`}`}
              style={tw`w-[48.5%] flex-row items-center gap-2 p-2.5 pr-0.5`}
            >
              <IconTile icon={icon} color={color} size={36} />
              <View style={tw`flex-1`}>
                <Typography
                  variant="heading"
                  color={bestScore === null ? 'secondary' : 'foreground'}
                >
                  {bestScore ?? '–'}
                </Typography>
                <Typography
                  variant="caption"
                  color="secondary"
                  maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
                >
                  {label}
                </Typography>
              </View>
            </Card>
          );
        })}
      </View>
    </View>
  );
}
