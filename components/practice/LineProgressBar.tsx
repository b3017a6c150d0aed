import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durationsMs } from '@/constants/theme';
import tw from '@/lib/tw';

function Segment({ color }: { color: string }) {
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(color, { duration: durationsMs.transition }),
  }));
  return <Animated.View style={[tw`h-1.5 flex-1 rounded-full`, colorStyle]} />;
}

function getSegmentColor(segmentIndex: number, lineIndex: number): string {
  if (segmentIndex === lineIndex) return colors.foreground;
  return segmentIndex < lineIndex ? colors.primary : colors.border;
}

interface LineProgressBarProps {
  lineIndex: number;
  lineCount: number;
}

export function LineProgressBar({ lineIndex, lineCount }: LineProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Session progress"
      aria-valuemin={0}
      aria-valuemax={lineCount}
      aria-valuenow={lineIndex + 1}
      style={tw`flex-row gap-[3px]`}
    >
      {Array.from({ length: lineCount }, (_, index) => (
        <Segment key={index} color={getSegmentColor(index, lineIndex)} />
      ))}
    </View>
  );
}
