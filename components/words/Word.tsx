import { View } from 'react-native';
import { Line, Path, Svg } from 'react-native-svg';

import { Touchable, Typography } from '@/components/ui';
import { colors } from '@/constants/theme';
import { splitPunctuation } from '@/domain/practice/word-display';
import type { WordStatus } from '@/domain/scoring/scoring.types';
import tw from '@/lib/tw';

const LINE_HEIGHT_RATIO = 40 / 28;
const MIN_TARGET_SIZE = 44;

export interface WordAppearance {
  text: string;
  hasLiaison?: boolean;
  status?: WordStatus;
  isHidden?: boolean;
  /** The voice has not reached the word yet. */
  isUpcoming?: boolean;
  onPress?: () => void;
}

/** Drawn, because Android ignores `textDecorationStyle`. */
function Underline({ status }: { status: 'weak' | 'missed' }) {
  return (
    <View style={tw`absolute inset-x-0 bottom-px h-0.5`}>
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors[status]}
          strokeWidth={2}
          strokeDasharray={status === 'weak' ? '2 3' : undefined}
        />
      </Svg>
    </View>
  );
}

/** Drawn, because neither font has U+203F. */
function LiaisonArc({ fontSize }: { fontSize: number }) {
  return (
    <View testID="liaison-arc" style={[tw`absolute bottom-0`, { right: -0.47 * fontSize }]}>
      <Svg width={0.68 * fontSize} height={0.26 * fontSize} viewBox="0 0 19 7">
        <Path
          d="M1 1q8.5 9.5 17 0"
          fill="none"
          stroke={colors.secondary}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

interface WordProps extends WordAppearance {
  /** Already multiplied by the system's font scale. */
  fontSize: number;
}

export function Word({
  text,
  hasLiaison,
  status,
  isHidden,
  isUpcoming,
  onPress,
  fontSize,
}: WordProps) {
  const { letters, punctuation } = splitPunctuation(text);
  const textStyle = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
  const textProps = {
    variant: 'heading',
    color: status ?? (isUpcoming ? 'secondary' : 'foreground'),
    allowFontScaling: false,
  } as const;

  const content = (
    <View style={tw`flex-row`}>
      <View>
        <Typography {...textProps} testID="word" style={[textStyle, isHidden && tw`opacity-0`]}>
          {letters}
        </Typography>
        {isHidden && (
          <View
            style={tw.style(
              'absolute inset-x-0 bottom-[20%] top-[20%] rounded-lg',
              isUpcoming ? 'bg-border' : 'bg-secondary/45',
            )}
          />
        )}
        {status && status !== 'good' && <Underline status={status} />}
      </View>
      {punctuation !== '' && (
        <Typography {...textProps} style={textStyle}>
          {punctuation}
        </Typography>
      )}
      {hasLiaison && <LiaisonArc fontSize={fontSize} />}
    </View>
  );

  if (!onPress) return content;
  return (
    <Touchable
      aria-label={`${letters}, ${status}`}
      accessibilityHint="Plays the word"
      accessibilityLanguage="fr-FR"
      hitSlop={Math.max(0, MIN_TARGET_SIZE - textStyle.lineHeight) / 2}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
