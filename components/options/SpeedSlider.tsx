import Slider from '@react-native-community/slider';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Typography } from '@/components/ui';
import { colors, FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import { SPEED_RANGE } from '@/domain/settings/settings';
import tw from '@/lib/tw';
import { formatSpeed } from '@/utils/format';

interface SpeedSliderProps {
  speed: number;
  onChange: (speed: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function SpeedSlider({ speed, onChange, style }: SpeedSliderProps) {
  const { min, max, step } = SPEED_RANGE;
  return (
    <View style={[tw`flex-row items-center gap-2`, style]}>
      {/* The library's iOS view has no adjustable trait, so VoiceOver operates this wrapper. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Speed"
        aria-valuetext={formatSpeed(speed)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(nativeEvent.actionName === 'increment' ? speed + step : speed - step)
        }
        style={tw`flex-1`}
      >
        <Slider
          importantForAccessibility="no-hide-descendants"
          tapToSeek
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={speed}
          onValueChange={onChange}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.foreground}
          style={tw`h-11`}
        />
      </View>
      <Typography
        variant="label"
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        style={tw`min-w-9 text-right`}
      >
        {formatSpeed(speed)}
      </Typography>
    </View>
  );
}
