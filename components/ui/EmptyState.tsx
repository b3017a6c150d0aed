import { ScrollView } from 'react-native';

import type { ColorName } from '@/constants/theme';
import tw from '@/lib/tw';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function EmptyState({
  icon,
  iconColor = 'primary',
  title,
  message,
  actionLabel,
  onAction,
}: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={tw`grow items-center justify-center gap-2 px-8 pb-16 pt-6`}>
      <IconDisc icon={icon} color={iconColor} diameter={96} />
      <Typography role="heading" variant="heading" style={tw`mt-3 text-center`}>
        {title}
      </Typography>
      <Typography variant="detail" color="secondary" style={tw`text-center`}>
        {message}
      </Typography>
      <Button label={actionLabel} onPress={onAction} style={tw`mt-4 min-w-48 px-7`} />
    </ScrollView>
  );
}
