import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import tw from '@/lib/tw';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label and shows the pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && tw`opacity-70`, disabled && tw`opacity-35`]}
      {...pressableProps}
    />
  );
}
