import { LinearGradient } from 'expo-linear-gradient';

import { applyOpacity, type ColorName } from '@/constants/theme';
import tw from '@/lib/tw';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  size: number;
}

export function IconTile({ icon, color, size }: IconTileProps) {
  return (
    <LinearGradient
      colors={[applyOpacity(color, 0.3), applyOpacity(color, 0.08)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[
        tw`items-center justify-center`,
        { width: size, height: size, borderRadius: size / 4 },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={color} />
    </LinearGradient>
  );
}
