import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, colors } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph; the control around it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
