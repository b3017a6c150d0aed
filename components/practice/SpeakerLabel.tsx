import { View } from 'react-native';

import { Icon, Tag, Typography } from '@/components/ui';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import { usePracticeState } from '@/contexts/PracticeContext';
import { getScenario } from '@/domain/catalog/catalog';
import type { Line } from '@/domain/catalog/catalog.types';
import tw from '@/lib/tw';

interface SpeakerLabelProps {
  line: Line;
}

export function SpeakerLabel({ line }: SpeakerLabelProps) {
  const isLooping = usePracticeState((state) => state.isLooping);
  const isUserLine = line.speaker === 'user';
  const color = isUserLine ? 'primary' : 'secondary';

  return (
    <View style={tw`min-h-6 flex-row items-center gap-1.5`}>
      <Icon name={isUserLine ? 'mic' : 'person'} size={14} color={color} />
      <Typography
        variant="overline"
        color={color}
        isFrench={!isUserLine}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
        style={tw`flex-1`}
      >
        {isUserLine ? 'Your line' : getScenario(line.scenarioId).narratorRole}
      </Typography>
      {isLooping && <Tag label="Looping" color="primary" />}
    </View>
  );
}
