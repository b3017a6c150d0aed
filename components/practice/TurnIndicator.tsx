import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { usePracticeState } from '@/contexts/PracticeContext';
import { getCurrentLine } from '@/domain/practice/practice-selectors';
import { CAPTURE_TAIL_MS, getCountdownMs, getPlaybackMs } from '@/domain/practice/turn-timing';
import tw from '@/lib/tw';

import { TimerRing } from './TimerRing';
import type { Prompt } from './turn-prompts';

interface TurnIndicatorProps extends Pick<Prompt, 'indicator' | 'icon'> {
  diameter: number;
}

export function TurnIndicator({ indicator, icon, diameter }: TurnIndicatorProps) {
  const line = usePracticeState(getCurrentLine);
  const options = usePracticeState((state) => state.turnOptions);
  const hasVoiceStarted = usePracticeState((state) => state.spokenWordCount > 0);

  if (indicator === 'countdown') {
    const durationMs = getCountdownMs(options);
    return (
      <TimerRing
        label="Countdown"
        icon={icon}
        diameter={diameter}
        durationMs={durationMs}
        showsSeconds
      />
    );
  }
  if (indicator === 'speakAlong') {
    const durationMs = getPlaybackMs(line, options) + CAPTURE_TAIL_MS;
    return (
      <TimerRing
        label="Time left"
        icon={icon}
        diameter={diameter}
        durationMs={durationMs}
        hasStarted={hasVoiceStarted}
      />
    );
  }

  const isActive = indicator === 'activeDisc';
  return (
    <View
      style={[
        tw.style('items-center justify-center rounded-full', isActive ? 'bg-primary/8' : 'bg-card'),
        { width: diameter, height: diameter },
      ]}
    >
      <View
        style={tw.style(
          'h-3/4 w-3/4 items-center justify-center rounded-full border',
          isActive ? 'border-primary bg-primary/12' : 'border-border bg-inset',
        )}
      >
        <Icon name={icon} size={diameter / 3.2} color={isActive ? 'primary' : 'foreground'} />
      </View>
    </View>
  );
}
