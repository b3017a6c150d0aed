import { useState } from 'react';

import { PaceRows } from '@/components/options/PaceRows';
import { Button, Sheet } from '@/components/ui';
import {
  clampOptions,
  pickPracticeOptions,
  type PracticeOptions,
} from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useSettings';
import tw from '@/lib/tw';

import { ModeCards } from './ModeCards';

interface StartSheetProps {
  onStart: (options: PracticeOptions) => void;
  onClose: () => void;
}

export function StartSheet({ onStart, onClose }: StartSheetProps) {
  const { settings } = useSettings();
  const [options, setOptions] = useState(pickPracticeOptions(settings));

  function changeOptions(changes: Partial<PracticeOptions>): void {
    setOptions((previousOptions) => clampOptions({ ...previousOptions, ...changes }));
  }

  return (
    <Sheet title="Set up your session" onClose={onClose}>
      <ModeCards selectedMode={options.mode} onSelect={(mode) => changeOptions({ mode })} />
      <PaceRows options={options} onChange={changeOptions} />
      <Button label="Start practice" onPress={() => onStart(options)} style={tw`mt-5`} />
    </Sheet>
  );
}
