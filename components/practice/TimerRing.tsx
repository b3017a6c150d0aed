import { useEffect } from 'react';
import { TextInput, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconName, Ring } from '@/components/ui';
import tw from '@/lib/tw';

// Unlike Text, a TextInput accepts its content as a prop, which the UI thread can update.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface TimerRingProps {
  label: string;
  icon: IconName;
  diameter: number;
  durationMs: number;
  hasStarted?: boolean;
  showsSeconds?: boolean;
}

/** A ring that empties over `durationMs`. */
export function TimerRing({
  label,
  icon,
  diameter,
  durationMs,
  hasStarted = true,
  showsSeconds = false,
}: TimerRingProps) {
  const fraction = useSharedValue(1);
  useEffect(() => {
    if (!hasStarted) return;
    // With reduced motion the ring would empty at once and misreport the remaining time.
    const timing = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    fraction.set(withTiming(0, timing));
  }, [durationMs, fraction, hasStarted]);

  const secondsProps = useAnimatedProps(() => {
    const text = ((fraction.get() * durationMs) / 1000).toFixed(1);
    return { text, defaultValue: text };
  });

  return (
    <View accessible role="timer" aria-label={label} style={{ pointerEvents: 'none' }}>
      <Ring fraction={fraction} diameter={diameter} strokeWidth={diameter / 17} color="primary">
        <View style={tw`h-3/4 w-3/4 items-center justify-center rounded-full bg-primary/12`}>
          <Icon name={icon} size={diameter / (showsSeconds ? 4.4 : 3.2)} color="primary" />
          {showsSeconds && (
            <AnimatedTextInput
              aria-hidden
              readOnly
              allowFontScaling={false}
              animatedProps={secondsProps}
              style={[
                tw`w-full p-0 text-center font-display text-foreground`,
                { fontSize: diameter / 6 },
              ]}
            />
          )}
        </View>
      </Ring>
    </View>
  );
}
