import type { ReactNode } from 'react';
import { View } from 'react-native';

import tw from '@/lib/tw';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface InfoCardProps {
  icon: IconName;
  title: string;
  message: string;
  /** An action or small print below the message. */
  children?: ReactNode;
}

export function InfoCard({ icon, title, message, children }: InfoCardProps) {
  return (
    <Card style={tw`flex-row gap-3`}>
      <Icon name={icon} size={24} color="primary" />
      <View style={tw`flex-1 gap-2.5`}>
        <View style={tw`gap-0.5`}>
          <Typography role="heading" variant="subheading">
            {title}
          </Typography>
          <Typography variant="detail" color="secondary">
            {message}
          </Typography>
        </View>
        {children}
      </View>
    </Card>
  );
}
