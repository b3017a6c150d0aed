import { LinearGradient } from 'expo-linear-gradient';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, type ColorName } from '@/constants/theme';
import tw from '@/lib/tw';

interface ScreenProps extends ViewProps {
  /** A colour that fades out from the top edge. */
  tint?: ColorName;
  tintOpacity?: number;
}

/** The page background, inset below the status bar. Content handles the bottom inset. */
export function Screen({ tint, tintOpacity = 0.15, children, ...viewProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[tw`flex-1 bg-background`, { paddingTop: Math.max(insets.top, 8) }]}
      {...viewProps}
    >
      {tint && (
        <LinearGradient
          colors={[applyOpacity(tint, tintOpacity), applyOpacity(tint, 0)]}
          style={tw`absolute inset-x-0 top-0 h-[45%]`}
        />
      )}
      {children}
    </View>
  );
}
