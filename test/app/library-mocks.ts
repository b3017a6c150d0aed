jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The published set-up supplies layout sizes. In 2.0.2 it also replaces FlashList with an export
// that does not exist, so that part is undone.
jest.requireActual('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

jest.mock('expo-haptics');

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Metro bundles this source. In the precompiled copy, Babel does not detect every worklet.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
