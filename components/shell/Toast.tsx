import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon, Typography } from '@/components/ui';
import { durationsMs } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import tw from '@/lib/tw';

export function Toast() {
  const message = useStore(useRuntime().toastStore, (state) => state.message);
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(durationsMs.transition)}
      style={[
        tw`absolute inset-x-4 flex-row items-center gap-3 rounded-card bg-foreground p-4`,
        { top: Math.max(insets.top, 8), pointerEvents: 'none' },
      ]}
    >
      <Icon name="information-circle" color="background" />
      <Typography variant="label" color="background" style={tw`flex-1`}>
        {message}
      </Typography>
    </Animated.View>
  );
}
