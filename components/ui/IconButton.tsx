import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import tw from '@/lib/tw';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'outline' | 'plain' | 'solid' | 'primary' | 'tinted';

const VARIANTS: Record<IconButtonVariant, { classes: string; iconColor: ColorName }> = {
  outline: { classes: 'border border-foreground/15', iconColor: 'foreground' },
  plain: { classes: '', iconColor: 'foreground' },
  solid: { classes: 'bg-foreground', iconColor: 'background' },
  tinted: { classes: 'border border-primary bg-primary/12', iconColor: 'primary' },
  primary: { classes: 'bg-primary', iconColor: 'onPrimary' },
};

interface IconButtonProps extends Omit<TouchableProps, 'style' | 'children'> {
  icon: IconName;
  variant?: IconButtonVariant;
  diameter?: number;
}

export function IconButton({
  icon,
  variant = 'outline',
  diameter = 44,
  ...touchableProps
}: IconButtonProps) {
  const { classes, iconColor } = VARIANTS[variant];
  return (
    <Touchable style={tw`min-h-11 min-w-11 items-center justify-center`} {...touchableProps}>
      <View
        style={[
          tw.style('items-center justify-center rounded-full', classes),
          { width: diameter, height: diameter },
        ]}
      >
        <Icon name={icon} size={diameter / 2} color={iconColor} />
      </View>
    </Touchable>
  );
}
