import { View } from 'react-native';

import { Button, IconButton, type IconName } from '@/components/ui';
import { usePracticeController, usePracticeState } from '@/contexts/PracticeContext';
import { isLastLine, isRunning } from '@/domain/practice/practice-selectors';
import type { PracticeEvent, PracticeState } from '@/domain/practice/practice.types';
import { useIsCompact } from '@/hooks/useIsCompact';
import tw from '@/lib/tw';

import { TextVisibilityButton } from './TextVisibilityButton';

interface MainAction {
  label: string;
  icon: IconName;
  event: PracticeEvent;
}

const PAUSE: MainAction = { label: 'Pause', icon: 'pause', event: { type: 'pauseRequested' } };
const PLAY: MainAction = { label: 'Play', icon: 'play', event: { type: 'playRequested' } };
const REPLAY: MainAction = { ...PLAY, label: 'Replay', icon: 'refresh' };

function selectMainAction(state: PracticeState): MainAction {
  if (isRunning(state)) return PAUSE;
  return state.result ? REPLAY : PLAY;
}

export function TransportControls() {
  const { dispatch } = usePracticeController();
  const isCompact = useIsCompact();
  const mainAction = usePracticeState(selectMainAction);
  const isManual = usePracticeState((state) => state.options.advance === 'manual');
  const isLooping = usePracticeState((state) => state.isLooping);
  const showsFinish = usePracticeState(isLastLine) && (isManual || mainAction === REPLAY);
  const requestNext = () => dispatch({ type: 'nextRequested' });

  return (
    <View style={tw`flex-row items-center`}>
      <IconButton
        role="switch"
        aria-label="Loop this line"
        aria-checked={isLooping}
        icon="repeat"
        variant={isLooping ? 'tinted' : 'outline'}
        disabled={!isManual}
        onPress={() => dispatch({ type: 'loopToggled' })}
      />
      <View style={tw`flex-1 items-center`}>
        <IconButton
          aria-label="Previous"
          icon="play-skip-back"
          variant="plain"
          onPress={() => dispatch({ type: 'previousRequested' })}
        />
      </View>
      <IconButton
        aria-label={mainAction.label}
        icon={mainAction.icon}
        variant="solid"
        diameter={isCompact ? 52 : 64}
        onPress={() => dispatch(mainAction.event)}
      />
      <View style={tw`flex-1 items-center`}>
        {showsFinish ? (
          <Button label="Finish" size="small" onPress={requestNext} style={tw`min-w-16 px-0`} />
        ) : (
          <IconButton
            aria-label="Next"
            icon="play-skip-forward"
            variant={mainAction === REPLAY ? 'primary' : 'plain'}
            onPress={requestNext}
          />
        )}
      </View>
      <TextVisibilityButton />
    </View>
  );
}
