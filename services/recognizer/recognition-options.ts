import type { ExpoSpeechRecognitionOptions } from 'expo-speech-recognition';

export const LOCALE = 'fr-FR';

/** There are no `contextualStrings`: a recognizer that knows the line would inflate the score. */
export const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  lang: LOCALE,
  requiresOnDeviceRecognition: true,
  // Otherwise iOS stops after 3 s of silence, and Android beeps and takes the audio focus.
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  iosCategory: {
    category: 'playAndRecord',
    // These avoid the earpiece and Bluetooth's low-quality hands-free profile.
    categoryOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    // The library's default, 'measurement', lowers the playback volume.
    mode: 'default',
  },
};
