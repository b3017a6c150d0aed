import { View } from 'react-native';

import { applyOpacity, type ColorName } from '@/constants/theme';
import tw from '@/lib/tw';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  color: ColorName;
  diameter: number;
}

export function IconDisc({ icon, color, diameter }: IconDiscProps) {
  return (
    <View
      style={[
        tw`items-center justify-center rounded-full`,
        { width: diameter, height: diameter, backgroundColor: applyOpacity(color, 0.12) },
      ]}
    >
      <Icon name={icon} size={Math.round(diameter * 0.48)} color={color} />
    </View>
  );
}
