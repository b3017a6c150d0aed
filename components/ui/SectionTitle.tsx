import { View } from 'react-native';

import tw from '@/lib/tw';

import { Typography } from './Typography';

interface SectionTitleProps {
  title: string;
  detail?: string;
}

export function SectionTitle({ title, detail }: SectionTitleProps) {
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 pb-2.5 pt-1.5`}>
      <Typography role="heading" variant="subheading">
        {title}
      </Typography>
      {detail && (
        <Typography variant="caption" color="secondary">
          {detail}
        </Typography>
      )}
    </View>
  );
}
