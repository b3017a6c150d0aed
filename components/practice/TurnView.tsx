import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Banner } from '@/components/ui';
import { durationsMs } from '@/constants/theme';
import { usePracticeState } from '@/contexts/PracticeContext';
import { getCurrentLine, isAttempt, isRunning } from '@/domain/practice/practice-selectors';
import { useClipPlayer } from '@/hooks/useClipPlayer';
import { useIsCompact } from '@/hooks/useIsCompact';
import tw from '@/lib/tw';

import { ComparisonButtons } from './ComparisonButtons';
import { CurrentLine } from './CurrentLine';
import { LineContext } from './LineContext';
import { selectBanner } from './practice-banners';
import { ResultCard } from './ResultCard';
import { SpeakerLabel } from './SpeakerLabel';
import { TurnPrompt } from './TurnPrompt';

/**
 * One turn's line and its prompt or result. The line keeps its position when a banner or the result
 * appears; content that exceeds the available height scrolls.
 */
export function TurnView() {
  const isCompact = useIsCompact();
  const clipPlayer = useClipPlayer();
  const line = usePracticeState(getCurrentLine);
  const banner = usePracticeState(selectBanner);
  const result = usePracticeState((state) => state.result);
  const isStopped = !usePracticeState(isRunning);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={tw.style('grow px-5', isCompact ? 'pt-2' : 'pt-4')}
    >
      {!isCompact && (
        <View style={tw`min-h-[68px] pb-2`}>
          {banner ? <Banner {...banner} /> : <LineContext currentLine={line} />}
        </View>
      )}
      <Animated.View entering={FadeIn.duration(durationsMs.transition)} style={tw`grow pb-1`}>
        <SpeakerLabel line={line} />
        <CurrentLine line={line} onPlayClip={clipPlayer.toggleClip} />
      </Animated.View>
      {isCompact && banner && <Banner {...banner} />}
      <View style={isCompact ? tw`py-2` : tw`min-h-[208px] justify-center`}>
        {isAttempt(result) ? (
          <ResultCard lineText={line.text} result={result}>
            {isStopped && (
              <ComparisonButtons
                line={line}
                recordingUri={result.recordingUri}
                clipPlayer={clipPlayer}
              />
            )}
          </ResultCard>
        ) : (
          <TurnPrompt />
        )}
      </View>
    </ScrollView>
  );
}
