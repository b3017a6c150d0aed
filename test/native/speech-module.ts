import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

import { phone } from './phone-state';
import { respondLater } from './respond-later';
import { speechSimulator } from './speech.simulator';

function getPermission() {
  return { granted: phone.permission === 'granted', canAskAgain: phone.permission !== 'blocked' };
}

/** The simulated ExpoSpeechRecognitionModule. Tests override single calls to inject faults. */
export const speechModule = {
  addListener: speechSimulator.addListener.bind(speechSimulator),
  start: jest.fn((options: ExpoSpeechRecognitionOptions) => speechSimulator.start(options)),
  stop: jest.fn(() => speechSimulator.stop()),
  abort: jest.fn(() => speechSimulator.failWith('aborted')),

  supportsOnDeviceRecognition: () => phone.hasOnDeviceRecognizer,
  getSupportedLocales: jest.fn(() =>
    respondLater(() => {
      const locales = ['en-US', 'fr-FR'];
      // iOS lists every supported locale as installed.
      const listsFrench = phone.os === 'ios' || phone.isFrenchInstalled;
      return { locales, installedLocales: listsFrench ? locales : ['en-US'] };
    }),
  ),
  androidTriggerOfflineModelDownload: jest.fn(async ({ locale }: { locale: string }) => {
    phone.isFrenchInstalled ||= locale === 'fr-FR';
  }),

  getMicrophonePermissionsAsync: () => respondLater(getPermission),
  requestMicrophonePermissionsAsync: jest.fn(async () => {
    if (phone.permission === 'undetermined') phone.permission = 'granted';
    return getPermission();
  }),
};
