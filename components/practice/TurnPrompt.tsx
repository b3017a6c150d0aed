import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Typography } from '@/components/ui';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import { usePracticeState } from '@/contexts/PracticeContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import tw from '@/lib/tw';

import { LiveWords } from './LiveWords';
import { selectPrompt } from './turn-prompts';
import { TurnIndicator } from './TurnIndicator';

export function TurnPrompt() {
  const isCompact = useIsCompact();
  const { indicator, icon, title, hint } = usePracticeState(useShallow(selectPrompt));

  return (
    <View style={tw.style('items-center', isCompact ? 'flex-row gap-4' : 'gap-2.5')}>
      <TurnIndicator indicator={indicator} icon={icon} diameter={isCompact ? 88 : 116} />
      <View style={isCompact ? tw`flex-1` : tw`items-center self-stretch`}>
        <Typography variant="subheading" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
          {title}
        </Typography>
        <LiveWords placeholder={hint} />
      </View>
    </View>
  );
}
