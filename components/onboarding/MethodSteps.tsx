import { View } from 'react-native';

import { IconDisc, type IconName, Typography } from '@/components/ui';
import tw from '@/lib/tw';

const STEPS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'ear-outline',
    title: 'Listen to a real conversation',
    detail: 'An interview, a meeting, a hotel desk.',
  },
  {
    icon: 'mic-outline',
    title: 'Shadow your side of it',
    detail: 'Repeat right after the voice, or along with it.',
  },
  {
    icon: 'airplane-outline',
    title: 'Anywhere, in private',
    detail: 'No account. Nothing leaves your phone.',
  },
];

export function MethodSteps() {
  return (
    <View style={tw`gap-3.5`}>
      {STEPS.map(({ icon, title, detail }) => (
        <View key={title} accessible style={tw`flex-row items-center gap-3`}>
          <IconDisc icon={icon} color="primary" diameter={44} />
          <View style={tw`flex-1`}>
            <Typography variant="label">{title}</Typography>
            <Typography variant="note" color="secondary">
              {detail}
            </Typography>
          </View>
        </View>
      ))}
    </View>
  );
}
