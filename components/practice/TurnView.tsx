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
import { selectBanner } from './practice-banners';
import { LineContext } from './LineContext';
import { ResultCard } from './ResultCard';
import { SpeakerLabel } from './SpeakerLabel';
import { TurnPrompt } from './TurnPrompt';

/**
 * One turn's line and its prompt or result. The slots around the line have fixed heights, so that
 * nothing moves when a banner or the result appears.
 */
export function TurnView() {
  const isCompact = useIsCompact();
  const clipPlayer = useClipPlayer();
  const line = usePracticeState(getCurrentLine);
  const banner = usePracticeState(selectBanner);
  const result = usePracticeState((state) => state.result);
  const isStopped = !usePracticeState(isRunning);

  return (
    <View style={tw`flex-1`}>
      <ScrollView contentContainerStyle={tw.style('px-5 pb-1', isCompact ? 'pt-2' : 'pt-4')}>
        {!isCompact && (
          <View style={tw`min-h-[68px] pb-2`}>
            {banner ? <Banner {...banner} /> : <LineContext currentLine={line} />}
          </View>
        )}
        <Animated.View entering={FadeIn.duration(durationsMs.transition)}>
          <SpeakerLabel line={line} />
          <CurrentLine line={line} onPlayClip={clipPlayer.toggleClip} />
        </Animated.View>
      </ScrollView>

      {isCompact && banner && (
        <View style={tw`px-5`}>
          <Banner {...banner} />
        </View>
      )}

      <View style={tw.style('justify-center px-5', isCompact ? 'py-2' : 'min-h-[216px]')}>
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
    </View>
  );
}
