import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';
import tw from '@/lib/tw';

import { Touchable } from './Touchable';

const THUMB_OFFSET = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: durationsMs.transition }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={tw`h-11 justify-center`}
    >
      <View
        style={tw.style('w-[50px] rounded-full p-0.5', isOn ? 'bg-selected' : 'bg-secondary/35')}
      >
        <Animated.View style={[tw`h-[26px] w-[26px] rounded-full bg-white`, thumbStyle]} />
      </View>
    </Touchable>
  );
}
