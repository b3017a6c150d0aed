import { View } from 'react-native';

import { DelayStepper } from '@/components/options/DelayStepper';
import { SpeedSlider } from '@/components/options/SpeedSlider';
import { SegmentedControl, Typography } from '@/components/ui';
import { MODE_LABELS } from '@/constants/labels';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import { usePracticeController, usePracticeState } from '@/contexts/PracticeContext';
import type { PracticeOptions } from '@/domain/settings/settings';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useIsCompact } from '@/hooks/useIsCompact';
import tw from '@/lib/tw';

import { TransportControls } from './TransportControls';

export function ControlPanel() {
  const { dispatch } = usePracticeController();
  const options = usePracticeState((state) => state.options);
  const isCompact = useIsCompact();
  const bottomPadding = useBottomPadding();

  function changeOptions(changes: Partial<PracticeOptions>): void {
    dispatch({ type: 'optionsChanged', changes });
  }

  return (
    <View
      style={[
        tw`-mx-px rounded-t-sheet border border-b-0 border-border bg-card`,
        isCompact ? tw`px-3 pt-2.5` : tw`px-5 pt-4`,
        bottomPadding,
      ]}
    >
      <TransportControls />
      <View style={tw.style('flex-row gap-1.5', isCompact ? 'mt-2' : 'mb-1 mt-3.5')}>
        <SegmentedControl
          label="Mode"
          optionLabels={MODE_LABELS}
          value={options.mode}
          onChange={(mode) => changeOptions({ mode })}
          style={tw`flex-1`}
        />
        <DelayStepper
          delaySec={options.delaySec}
          isDisabled={options.mode === 'simultaneous'}
          onChange={(delaySec) => changeOptions({ delaySec })}
        />
      </View>
      <View style={tw`-mb-2 flex-row items-center gap-3 px-1`}>
        <Typography
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        >
          Speed
        </Typography>
        <SpeedSlider
          speed={options.speed}
          onChange={(speed) => changeOptions({ speed })}
          style={tw`flex-1`}
        />
      </View>
    </View>
  );
}
