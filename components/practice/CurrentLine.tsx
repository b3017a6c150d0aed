import { useState } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';

import { Typography } from '@/components/ui';
import { LineText } from '@/components/words/LineText';
import type { WordAppearance } from '@/components/words/Word';
import { usePracticeState } from '@/contexts/PracticeContext';
import type { Line } from '@/domain/catalog/catalog.types';
import { type Clip, findWordClip } from '@/domain/catalog/clips';
import { isRunning, isVoicePlaying } from '@/domain/practice/practice-selectors';
import { isWordHidden } from '@/domain/practice/word-display';
import { scoreDisplayWords } from '@/domain/scoring';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSettings } from '@/hooks/useSettings';
import tw from '@/lib/tw';

import { selectBanner } from './practice-banners';

/** A long line is set smaller, so that it fits above a banner and the result without scrolling. */
function getFontSize({ text }: Line, isCompact: boolean): number {
  if (isCompact) return text.length > 46 ? 18 : 23;
  return text.length > 66 ? 24 : 28;
}

function LineHint({ text }: { text: string }) {
  const isCompact = useIsCompact();
  const hasBanner = usePracticeState(selectBanner) !== null;
  // A compact layout has room for only one of the two.
  if (isCompact && hasBanner) return null;
  return (
    <Typography variant="caption" color="secondary" style={tw`mt-1.5`}>
      {text}
    </Typography>
  );
}

interface CurrentLineProps {
  line: Line;
  onPlayClip: (clip: Clip) => void;
}

export function CurrentLine({ line, onPlayClip }: CurrentLineProps) {
  const fontSize = getFontSize(line, useIsCompact());
  const { textVisibility } = useSettings().settings;
  const result = usePracticeState((state) => state.result);
  const isStopped = !usePracticeState(isRunning);
  const spokenWordCount = usePracticeState((state) =>
    isVoicePlaying(state) ? state.spokenWordCount : Infinity,
  );
  const [isPeeking, setIsPeeking] = useState(false);

  if (result?.kind === 'scored') {
    const scoredWords = scoreDisplayWords(line.text, result.wordScores);
    const words = line.displayWords.map(({ text, hasLiaison }, index): WordAppearance => {
      const clip = isStopped ? findWordClip(line.scenarioId, text) : null;
      const onPress = clip ? () => onPlayClip(clip) : undefined;
      return { text, hasLiaison, status: scoredWords[index]?.status, onPress };
    });
    return (
      <>
        <LineText words={words} fontSize={fontSize} />
        {isStopped && <LineHint text="Tap a word to hear it" />}
      </>
    );
  }

  const canPeek = result === null && textVisibility !== 'full';
  const words = line.displayWords.map(({ text, hasLiaison }, index): WordAppearance => ({
    text,
    hasLiaison,
    isHidden: canPeek && !isPeeking && isWordHidden(textVisibility, index),
    isUpcoming: index >= spokenWordCount,
  }));
  if (!canPeek) return <LineText words={words} fontSize={fontSize} />;
  return (
    <Pressable
      role="button"
      aria-label={isPeeking ? line.text : 'Hidden text'}
      accessibilityHint="Touch and hold to peek"
      // A screen reader's double tap cannot hold, so it reads the line instead.
      onPress={() => AccessibilityInfo.announceForAccessibility(line.text)}
      onPressIn={() => setIsPeeking(true)}
      onPressOut={() => setIsPeeking(false)}
    >
      <LineText words={words} fontSize={fontSize} />
      <LineHint text="Touch and hold to peek" />
    </Pressable>
  );
}
