import { SegmentedControl } from '@/components/ui';
import { ADVANCE_LABELS } from '@/constants/labels';
import type { PracticeOptions } from '@/domain/settings/settings';
import tw from '@/lib/tw';

import { DelayStepper } from './DelayStepper';
import { OptionRow } from './OptionRow';
import { SpeedSlider } from './SpeedSlider';

interface PaceRowsProps {
  options: PracticeOptions;
  onChange: (changes: Partial<PracticeOptions>) => void;
}

/** The delay, speed and advance rows of Settings and the start sheet. */
export function PaceRows({ options, onChange }: PaceRowsProps) {
  const isSimultaneous = options.mode === 'simultaneous';
  return (
    <>
      <OptionRow label="Delay" hint={isSimultaneous ? 'Delayed mode only' : 'Time to respond'}>
        <DelayStepper
          delaySec={options.delaySec}
          isDisabled={isSimultaneous}
          onChange={(delaySec) => onChange({ delaySec })}
        />
      </OptionRow>
      <OptionRow label="Speed">
        <SpeedSlider
          speed={options.speed}
          onChange={(speed) => onChange({ speed })}
          style={tw`w-[70%]`}
        />
      </OptionRow>
      <OptionRow label="Advance">
        <SegmentedControl
          label="Advance"
          optionLabels={ADVANCE_LABELS}
          value={options.advance}
          onChange={(advance) => onChange({ advance })}
          style={tw`w-44`}
        />
      </OptionRow>
    </>
  );
}
