import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { type ColorName, colors } from '@/constants/theme';
import tw from '@/lib/tw';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingProps {
  /** The filled part, 0–1. It animates on the UI thread, without a React render. */
  fraction: SharedValue<number>;
  diameter: number;
  strokeWidth: number;
  color: ColorName;
  children: ReactNode;
}

export function Ring({ fraction, diameter, strokeWidth, color, children }: RingProps) {
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));

  return (
    <View style={[tw`items-center justify-center`, { width: diameter, height: diameter }]}>
      <View style={[tw`absolute inset-0`, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={colors.border} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
