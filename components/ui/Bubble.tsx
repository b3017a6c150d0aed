import { View, type ViewProps } from 'react-native';

import type { Speaker } from '@/domain/catalog/catalog.types';
import tw from '@/lib/tw';

const SPEAKER_CLASSES: Record<Speaker, { base: string; active: string }> = {
  narrator: {
    base: 'self-start rounded-tl-sm border-inset bg-inset',
    active: 'border-foreground bg-border',
  },
  user: {
    base: 'self-end rounded-tr-sm border-primary/35 bg-primary/8',
    active: 'border-primary bg-primary/20',
  },
};

interface BubbleProps extends ViewProps {
  speaker: Speaker;
  isActive?: boolean;
}

export function Bubble({ speaker, isActive = false, style, ...viewProps }: BubbleProps) {
  const { base, active } = SPEAKER_CLASSES[speaker];
  return (
    <View
      style={[
        tw.style('max-w-full rounded-bubble border px-4 py-3', base, isActive && active),
        style,
      ]}
      {...viewProps}
    />
  );
}
