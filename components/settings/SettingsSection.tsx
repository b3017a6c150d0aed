import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View>
      <Typography role="heading" variant="overline" color="secondary">
        {title}
      </Typography>
      {children}
    </View>
  );
}
