import { useWindowDimensions, View } from 'react-native';

import { groupByLiaison } from '@/domain/practice/word-display';
import tw from '@/lib/tw';

import { Word, type WordAppearance } from './Word';

const SPACE_WIDTH_RATIO = 0.27;
/** French text is already large, so it scales less than other text. */
const MAX_FONT_SCALE = 1.5;
const MAX_UNBREAKABLE_LENGTH = 15;

/** Only a group that can exceed the line may wrap, since Yoga's rounding can wrap one that fits. */
function isLongGroup(words: WordAppearance[]): boolean {
  return words.map((word) => word.text).join(' ').length > MAX_UNBREAKABLE_LENGTH;
}

function describeWord({ text, status, isHidden }: WordAppearance): string {
  if (isHidden) return '…';
  return status && status !== 'good' ? `${text} (${status})` : text;
}

interface LineTextProps {
  words: WordAppearance[];
  fontSize: number;
}

/** A line of French, laid out word by word so that each word can carry drawn marks. */
export function LineText({ words, fontSize }: LineTextProps) {
  const scaledFontSize = fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const gapStyle = { columnGap: Math.round(scaledFontSize * SPACE_WIDTH_RATIO) };
  const hasPressableWords = words.some((word) => word.onPress);

  return (
    <View
      accessible={!hasPressableWords}
      aria-label={words.map(describeWord).join(' ')}
      accessibilityLanguage="fr-FR"
      style={[tw`flex-row flex-wrap`, gapStyle]}
    >
      {groupByLiaison(words).map((group, groupIndex) => (
        <View
          key={groupIndex}
          style={[tw.style('max-w-full flex-row', isLongGroup(group) && 'flex-wrap'), gapStyle]}
        >
          {group.map((word, wordIndex) => (
            <Word key={wordIndex} {...word} fontSize={scaledFontSize} />
          ))}
        </View>
      ))}
    </View>
  );
}
