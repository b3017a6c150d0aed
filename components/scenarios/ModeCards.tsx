import { View } from 'react-native';

import { Icon, type IconName, Touchable, Typography } from '@/components/ui';
import { MODE_LABELS } from '@/constants/labels';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import type { PracticeMode } from '@/domain/settings/settings';
import tw from '@/lib/tw';

const MODES: { mode: PracticeMode; icon: IconName; description: string }[] = [
  { mode: 'delayed', icon: 'timer-outline', description: 'Hear the line, then say it back.' },
  { mode: 'simultaneous', icon: 'people-outline', description: 'Speak along with the voice.' },
];

interface ModeCardsProps {
  selectedMode: PracticeMode;
  onSelect: (mode: PracticeMode) => void;
}

export function ModeCards({ selectedMode, onSelect }: ModeCardsProps) {
  return (
    <View role="radiogroup" aria-label="Mode" style={tw`mb-1.5 flex-row gap-2.5`}>
      {MODES.map(({ mode, icon, description }) => {
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={MODE_LABELS[mode]}
            aria-checked={isSelected}
            accessibilityHint={description}
            onPress={() => onSelect(mode)}
            style={tw.style(
              'flex-1 gap-0.5 rounded-card border p-3',
              isSelected ? 'border-primary bg-primary/8' : 'border-border bg-inset',
            )}
          >
            <Icon name={icon} size={22} color={isSelected ? 'primary' : 'secondary'} />
            <Typography
              variant="subheading"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            >
              {MODE_LABELS[mode]}
            </Typography>
            <Typography variant="caption" color="secondary">
              {description}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}
