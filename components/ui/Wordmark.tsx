import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors } from '@/constants/theme';
import tw from '@/lib/tw';

import { Typography } from './Typography';

/** The two-bubble mark and the app's name. */
export function Wordmark() {
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <Svg width={28} height={28} viewBox="0 0 28 28">
        <Path d="M2 0h8a10 10 0 1 1-10 10V2a2 2 0 0 1 2-2z" fill={colors.selected} />
        <Path d="M26 28h-8a10 10 0 1 1 10-10v8a2 2 0 0 1-2 2z" fill={colors.primary} />
        <Path
          d="M14 16.5v3M18 13.5v9M22 15.5v5"
          stroke={colors.onPrimary}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
      <Typography variant="headline" allowFontScaling={false} isFrench>
        Réplique
      </Typography>
    </View>
  );
}
