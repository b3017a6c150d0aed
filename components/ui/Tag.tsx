import { View } from 'react-native';

import { applyOpacity, type ColorName } from '@/constants/theme';
import tw from '@/lib/tw';

import { Typography } from './Typography';

interface TagProps {
  label: string;
  color?: ColorName;
}

export function Tag({ label, color = 'secondary' }: TagProps) {
  return (
    <View style={[tw`rounded-full px-2 py-0.5`, { backgroundColor: applyOpacity(color, 0.14) }]}>
      <Typography variant="tag" color={color}>
        {label}
      </Typography>
    </View>
  );
}
