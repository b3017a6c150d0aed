import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomPadding } from '@/hooks/useBottomPadding';
import tw from '@/lib/tw';

import { Typography } from './Typography';

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close"
    />
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Opens when mounted, over the screen that contains it. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  // Android back and the iOS back swipe close the sheet instead of its screen.
  usePreventRemove(true, onClose);

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={tw`absolute inset-0`}>
      <BottomSheet
        // An accessible container would hide its controls from VoiceOver.
        accessible={false}
        enablePanDownToClose
        // A content pan gesture would cancel slider drags on Android.
        enableContentPanningGesture={false}
        topInset={insets.top}
        onClose={onClose}
        backdropComponent={SheetBackdrop}
        backgroundStyle={tw`rounded-b-none rounded-t-sheet border border-b-0 border-border bg-card`}
        handleStyle={tw`h-11 justify-center`}
        handleIndicatorStyle={tw`h-1 w-10 bg-secondary/50`}
      >
        <BottomSheetScrollView>
          <View style={[tw`px-5`, bottomPadding]}>
            <Typography role="heading" variant="heading" style={tw`mb-3`}>
              {title}
            </Typography>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
