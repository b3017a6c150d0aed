import { View } from 'react-native';

import tw from '@/lib/tw';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={tw`min-h-11 justify-center`}
    >
      <View
        style={tw.style(
          'rounded-full border px-4 py-2',
          isSelected ? 'border-foreground bg-foreground' : 'border-border',
        )}
      >
        <Typography variant="label" color={isSelected ? 'background' : 'secondary'}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
