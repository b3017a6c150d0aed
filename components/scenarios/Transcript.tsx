import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Bubble, Touchable, Typography } from '@/components/ui';
import type { Line } from '@/domain/catalog/catalog.types';
import tw from '@/lib/tw';

/** The distance from the top of the view at which the followed line stops. */
const FOLLOW_OFFSET = 150;

interface TranscriptProps {
  header: ReactNode;
  lines: Line[];
  narratorRole: string;
  activeLineId: string | null;
  /** Whether to keep the active line in view. */
  followsActiveLine: boolean;
  onPressLine: (line: Line) => void;
}

export function Transcript({
  header,
  lines,
  narratorRole,
  activeLineId,
  followsActiveLine,
  onPressLine,
}: TranscriptProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByLineId = useRef(new Map<string, number>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!followsActiveLine || !activeLineId) return;
    const y = Math.max(0, (offsetsByLineId.current.get(activeLineId) ?? 0) - FOLLOW_OFFSET);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [activeLineId, followsActiveLine, isMotionReduced]);

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={tw`gap-2.5 px-5 py-2`}>
      {header}
      {lines.map((line) => (
        <Touchable
          key={line.id}
          aria-label={`${line.speaker === 'user' ? 'Vous' : narratorRole}: ${line.text}`}
          aria-selected={line.id === activeLineId}
          accessibilityHint="Plays the line"
          accessibilityLanguage="fr-FR"
          onLayout={({ nativeEvent }) => offsetsByLineId.current.set(line.id, nativeEvent.layout.y)}
          onPress={() => onPressLine(line)}
          style={tw.style('max-w-[88%]', line.speaker === 'user' ? 'self-end' : 'self-start')}
        >
          <Bubble speaker={line.speaker} isActive={line.id === activeLineId}>
            <Typography variant="phrase">{line.text}</Typography>
          </Bubble>
        </Touchable>
      ))}
    </ScrollView>
  );
}
