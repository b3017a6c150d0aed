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
  return (
    <View style={[tw`flex-row items-center gap-2`, style]}>
      <Slider
        accessibilityLabel="Speed"
        accessibilityValue={{ text: formatSpeed(speed) }}
        minimumValue={SPEED_RANGE.min}
        maximumValue={SPEED_RANGE.max}
        step={SPEED_RANGE.step}
        value={speed}
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.foreground}
        style={tw`h-11 flex-1`}
      />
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
