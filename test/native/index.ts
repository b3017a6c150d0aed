/** Importing this module replaces the native packages, so import it before the code under test. */
import { assetModule, BUNDLED_CLIP, resetAssetRegistry } from './asset.simulator';
import { audioFocusSimulator } from './audio-focus.simulator';
import { audioModule, audioSimulator } from './audio.simulator';
import { deviceModule, deviceSimulator } from './device.simulator';
import { fileSystemModule, storage } from './file-system.simulator';
import { phone, resetPhoneState, type PhoneModel } from './phone-state';
import { speechModule } from './speech-module';
import { speechSimulator } from './speech.simulator';

export { BUNDLED_CLIP, getBundledUri, installBundledClip } from './asset.simulator';
export { audioFocusSimulator } from './audio-focus.simulator';
export { audioSimulator } from './audio.simulator';
export { deviceModule, deviceSimulator } from './device.simulator';
export { CACHE_URI, storage } from './file-system.simulator';
export {
  ANDROID_7,
  ANDROID_12,
  ANDROID_13,
  ANDROID_14,
  IOS_17,
  IOS_18,
  phone,
  SUPPORTED_MODELS,
} from './phone-state';
export { CLIP_DURATION_MS, LOAD_MS } from './player.simulator';
export { NATIVE_CALL_MS } from './respond-later';
export { speechModule } from './speech-module';
export { IOS_FINAL_CONFIDENCE, MICROPHONE_SETUP_MS, speechSimulator } from './speech.simulator';

export const DATABASE_DIRECTORY = '/documents/SQLite';

jest.doMock('react-native', () => ({
  Platform: {
    get OS() {
      return phone.os;
    },
    get Version() {
      return phone.os === 'ios' ? `${phone.version}.0` : phone.version;
    },
  },
}));
jest.doMock('expo-asset', () => assetModule);
jest.doMock('expo-audio', () => audioModule);
jest.doMock('expo-file-system', () => fileSystemModule);
jest.doMock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: speechModule }));
jest.doMock('expo-sqlite', () => ({ defaultDatabaseDirectory: DATABASE_DIRECTORY }));
jest.doMock('@/assets/audio-modules', () => ({ AUDIO_MODULES: { [BUNDLED_CLIP.audioFile]: 1 } }));
jest.doMock('@/modules/replique-device', () => ({ RepliqueDevice: deviceModule }));

/** Resets every simulator to a phone that is ready for recognition, and installs fake timers. */
export function setUpPhone(model: PhoneModel): void {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  resetPhoneState(model);
  resetAssetRegistry();
  storage.reset();
  audioFocusSimulator.reset();
  audioSimulator.reset();
  deviceSimulator.reset();
  speechSimulator.removeAllListeners();
}

/** Advances the fake timers until `promise` settles, and no further. */
export async function advanceUntilSettled<T>(promise: Promise<T>): Promise<T> {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    if (jest.getTimerCount() === 0) throw new Error('Promise is pending with no timer scheduled');
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}
