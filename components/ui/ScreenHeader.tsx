import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import tw from '@/lib/tw';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface ScreenHeaderProps {
  title?: string;
  /** A trailing action. */
  children?: ReactNode;
}

export function ScreenHeader({ title, children }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row items-center gap-4 px-5 py-1`}>
      <IconButton aria-label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      {title && (
        <Typography role="heading" variant="heading" numberOfLines={1} style={tw`flex-1`}>
          {title}
        </Typography>
      )}
      {children}
    </View>
  );
}
