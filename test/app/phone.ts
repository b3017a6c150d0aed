import { act, fireEventAsync, screen } from '@testing-library/react-native';
import {
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Dimensions,
  Modal,
  Platform,
} from 'react-native';

const WINDOW_SIZES = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

export function setWindowSize(size: keyof typeof WINDOW_SIZES): void {
  const metrics = { ...WINDOW_SIZES[size], scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

export function resetPhone(): void {
  setWindowSize('regular');
  // The preset's AppState mock never emits.
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`appState:${type}`, listener),
    );
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('appState:change', status));
}

/** Android sends the back press to an open Modal instead of to BackHandler. */
export async function pressAndroidBack(): Promise<void> {
  const modal = screen.UNSAFE_queryByType(Modal);
  if (modal) await fireEventAsync(modal, 'requestClose');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Defines the suite on the Android preset only, so that iOS reports no skipped tests. */
export function describeOnAndroid(title: string, defineTests: () => void): void {
  if (Platform.OS === 'android') describe(title, defineTests);
}
