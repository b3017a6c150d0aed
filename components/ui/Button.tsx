import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, colors, FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import tw from '@/lib/tw';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type ButtonVariant = 'primary' | 'outline' | 'hero' | 'destructive' | 'destructiveOutline';

const VARIANTS: Record<ButtonVariant, { classes: string; contentColor: ColorName }> = {
  primary: { classes: 'bg-primary', contentColor: 'onPrimary' },
  outline: { classes: 'border border-border', contentColor: 'foreground' },
  hero: { classes: 'bg-heroButton', contentColor: 'heroEnd' },
  destructive: { classes: 'bg-destructive', contentColor: 'foreground' },
  destructiveOutline: { classes: 'border border-border', contentColor: 'missed' },
};

const SIZES = {
  large: { classes: 'min-h-[54px] px-5', textVariant: 'button', maxFontScale: 1.5 },
  small: { classes: 'min-h-11 px-3', textVariant: 'label', maxFontScale: FIXED_SHAPE_FONT_SCALE },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { classes, contentColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[
        tw`flex-row items-center justify-center gap-2 rounded-full py-1.5`,
        tw.style(classes, SIZES[size].classes),
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Typography
        variant={SIZES[size].textVariant}
        color={contentColor}
        maxFontSizeMultiplier={SIZES[size].maxFontScale}
        style={tw`shrink text-center`}
      >
        {label}
      </Typography>
    </Touchable>
  );
}
