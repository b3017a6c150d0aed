import { View } from 'react-native';

import { Bubble, Icon, Typography } from '@/components/ui';
import tw from '@/lib/tw';

const EXAMPLE_LINE = 'Je voudrais un café.';

export function ShadowingExample() {
  return (
    <View aria-hidden style={tw`grow justify-center gap-2.5`}>
      <Bubble
        speaker="narrator"
        style={tw`flex-row items-center gap-3 border-0 bg-background/85 px-5 py-4`}
      >
        <Icon name="volume-high" color="secondary" />
        <Typography variant="heading">{EXAMPLE_LINE}</Typography>
      </Bubble>
      <Bubble speaker="user" style={tw`flex-row items-center gap-3 border-0 bg-primary px-5 py-4`}>
        <Typography variant="heading" color="onPrimary">
          {EXAMPLE_LINE}
        </Typography>
        <Icon name="mic" color="onPrimary" />
      </Bubble>
    </View>
  );
}
