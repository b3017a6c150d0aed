import { useWindowDimensions, View } from 'react-native';

import tw from '@/lib/tw';

import { PreviewApp } from './PreviewApp';
import { PreviewPanel } from './PreviewPanel';

const WIDE_WINDOW_WIDTH = 960;

/** In a wide window, centres the app at phone size beside the control panel. */
export function Preview() {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
  const frameStyle = isWide
    ? tw`max-h-[844px] w-[390px] overflow-hidden rounded-sheet`
    : tw`w-full max-w-[480px]`;

  return (
    <View style={tw`flex-1 items-center justify-center bg-inset`}>
      <View style={[tw`flex-1 bg-background`, frameStyle]}>
        <PreviewApp />
      </View>
      {isWide && (
        <View style={tw`absolute inset-y-0 left-1/2 right-4 ml-[230px] max-w-[380px]`}>
          <PreviewPanel />
        </View>
      )}
    </View>
  );
}
