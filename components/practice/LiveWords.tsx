import { Typography } from '@/components/ui';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import { usePracticeState } from '@/contexts/PracticeContext';

/** Older words are dropped, so that the newest stay within one line. */
const VISIBLE_WORD_COUNT = 7;

interface LiveWordsProps {
  /** Shown until the first word is recognized. */
  placeholder: string;
}

export function LiveWords({ placeholder }: LiveWordsProps) {
  const words = usePracticeState((state) => state.partialWords);
  const visibleWords = words.slice(-VISIBLE_WORD_COUNT).map((word) => word.w);
  const hasWords = words.length > 0;

  return (
    <Typography
      variant="detail"
      color={hasWords ? 'foreground' : 'secondary'}
      numberOfLines={hasWords ? 1 : undefined}
      ellipsizeMode="head"
      maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      isFrench={hasWords}
    >
      {hasWords ? `${visibleWords.join(' ')}…` : placeholder}
    </Typography>
  );
}
