import { View, type ViewProps } from 'react-native';

import { useBottomPadding } from '@/hooks/useBottomPadding';
import tw from '@/lib/tw';

/** Pins a screen's actions above the home indicator. */
export function ScreenFooter({ style, ...viewProps }: ViewProps) {
  const bottomPadding = useBottomPadding();
  return <View style={[tw`gap-2.5 px-5 pt-3`, bottomPadding, style]} {...viewProps} />;
}
