import { ScrollView, type ScrollViewProps } from 'react-native';

import { useBottomPadding } from '@/hooks/useBottomPadding';
import tw from '@/lib/tw';

/** The body of a screen without a footer: it has the gutters and clears the home indicator. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  const bottomPadding = useBottomPadding();
  return (
    <ScrollView
      contentContainerStyle={[tw`gap-3 px-5 pt-4`, bottomPadding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
