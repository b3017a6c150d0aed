import { View } from 'react-native';

import tw from '@/lib/tw';

import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export interface BannerProps {
  icon: IconName;
  message: string;
}

export function Banner({ icon, message }: BannerProps) {
  return (
    <View
      accessible
      role="alert"
      style={tw`flex-row items-center gap-3 rounded-card bg-weak/12 px-3.5 py-2.5`}
    >
      <Icon name={icon} color="weak" />
      <Typography variant="note" maxFontSizeMultiplier={1.5} style={tw`flex-1`}>
        {message}
      </Typography>
    </View>
  );
}
