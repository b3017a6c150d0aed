import { View } from 'react-native';

import { IconButton, Typography } from '@/components/ui';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import { DELAY_RANGE } from '@/domain/settings/settings';
import tw from '@/lib/tw';
import { formatDelay } from '@/utils/format';

interface DelayStepperProps {
  delaySec: number;
  isDisabled: boolean;
  onChange: (delaySec: number) => void;
}

export function DelayStepper({ delaySec, isDisabled, onChange }: DelayStepperProps) {
  const { min, max, step } = DELAY_RANGE;
  return (
    <View style={tw`flex-row items-center rounded-full border border-border bg-inset`}>
      <IconButton
        aria-label="Shorter delay"
        icon="remove"
        variant="plain"
        diameter={36}
        disabled={isDisabled || delaySec <= min}
        onPress={() => onChange(delaySec - step)}
      />
      <View
        accessible
        aria-label={`Delay ${delaySec} seconds`}
        aria-live="polite"
        style={tw.style('-mx-1.5 min-w-11 items-center', isDisabled && 'opacity-35')}
      >
        <Typography variant="label" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {formatDelay(delaySec)}
        </Typography>
        <Typography variant="caption" color="secondary" allowFontScaling={false} style={tw`-mt-1`}>
          delay
        </Typography>
      </View>
      <IconButton
        aria-label="Longer delay"
        icon="add"
        variant="plain"
        diameter={36}
        disabled={isDisabled || delaySec >= max}
        onPress={() => onChange(delaySec + step)}
      />
    </View>
  );
}
