import { View } from 'react-native';

import { Button, type IconName } from '@/components/ui';
import { usePracticeState } from '@/contexts/PracticeContext';
import type { Line } from '@/domain/catalog/catalog.types';
import { type Clip, createLineClip } from '@/domain/catalog/clips';
import type { ClipPlayer } from '@/hooks/useClipPlayer';
import tw from '@/lib/tw';

interface ComparisonButtonsProps {
  line: Line;
  recordingUri: string | null;
  clipPlayer: ClipPlayer;
}

/** Plays the model audio and the learner's recording of the same line. */
export function ComparisonButtons({ line, recordingUri, clipPlayer }: ComparisonButtonsProps) {
  const speed = usePracticeState((state) => state.options.speed);

  function renderButton(label: string, icon: IconName, clip: Clip) {
    const isPlaying = clip.id === clipPlayer.activeClipId;
    return (
      <Button
        label={label}
        icon={isPlaying ? 'stop' : icon}
        variant={isPlaying ? 'primary' : 'outline'}
        size="small"
        onPress={() => clipPlayer.toggleClip(clip)}
        style={tw`flex-1`}
      />
    );
  }

  return (
    <View style={tw`flex-row gap-2`}>
      {renderButton('Model', 'volume-high', createLineClip(line, speed))}
      {recordingUri && renderButton('My voice', 'mic', { id: recordingUri, source: recordingUri })}
    </View>
  );
}
