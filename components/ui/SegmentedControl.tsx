import { type StyleProp, View, type ViewStyle } from 'react-native';

import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import tw from '@/lib/tw';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const options = Object.keys(optionLabels) as Value[];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[tw`flex-row rounded-full border border-border bg-inset px-1`, style]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={optionLabels[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={tw`h-11 shrink grow py-1`}
        >
          <View
            style={tw.style(
              'flex-1 items-center justify-center rounded-full px-1',
              option === value && 'bg-selected',
            )}
          >
            <Typography
              variant="segment"
              color={option === value ? 'foreground' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
            >
              {optionLabels[option]}
            </Typography>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
