import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { RepliqueDevice } from '@/modules/replique-device';

import { LOCALE } from './recognition-options';
import type { RecognizerReadiness } from './recognizer.types';

/** Android 13. Older versions treat on-device recognition as a preference that they may ignore. */
const MIN_ANDROID_API_LEVEL = 33;
const LANGUAGE_CHECK_TIMEOUT_MS = 5000;
const INSTALL_TIMEOUT_MS = 30_000;

type LanguageStatus = Exclude<RecognizerReadiness, 'permissionNeeded' | 'permissionBlocked'>;

/** Resolves to null when `promise` is still pending after `timeoutMs`. */
function waitWithTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function hasAndroidOnDeviceRecognizer(): boolean {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= MIN_ANDROID_API_LEVEL &&
    ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()
  );
}

export class ReadinessChecker {
  private isAndroidLanguageConfirmed = false;

  /** Rejects when the system fails to answer. */
  async checkReadiness(): Promise<RecognizerReadiness> {
    const [languageStatus, permission] = await Promise.all([
      waitWithTimeout(this.getLanguageStatus(), LANGUAGE_CHECK_TIMEOUT_MS),
      ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync(),
    ]);
    if (languageStatus === null) {
      throw new Error(`Language check timed out: timeoutMs=${LANGUAGE_CHECK_TIMEOUT_MS}`);
    }
    if (permission.granted || languageStatus === 'unsupported') return languageStatus;
    return permission.canAskAgain ? 'permissionNeeded' : 'permissionBlocked';
  }

  /** Makes the next check query Android's installed languages again. */
  clearLanguageCache(): void {
    this.isAndroidLanguageConfirmed = false;
  }

  private async getLanguageStatus(): Promise<LanguageStatus> {
    if (Platform.OS === 'ios') {
      // The library checks the phone's language instead of `LOCALE`, and lets iOS use Apple's
      // servers for a language that has no on-device model, so this result is never cached.
      const isSupported = await RepliqueDevice.supportsOnDeviceRecognition(LOCALE);
      return isSupported ? 'ready' : 'dictationNeeded';
    }
    if (!hasAndroidOnDeviceRecognizer()) return 'unsupported';

    // The query creates and destroys a native recognizer, which delays the capture that follows.
    // A stale result is safe: Android's on-device recognizer has no network fallback.
    if (!this.isAndroidLanguageConfirmed) {
      const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
      this.isAndroidLanguageConfirmed = installedLocales.includes(LOCALE);
    }
    return this.isAndroidLanguageConfirmed ? 'ready' : 'languageInstallable';
  }
}

export async function requestPermission(): Promise<void> {
  // `requestPermissionsAsync` would add Apple's prompt about sending speech to its servers.
  await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
}

export async function installLanguage(): Promise<void> {
  // Without an on-device recognizer, the library throws on Android's main thread.
  if (!hasAndroidOnDeviceRecognizer()) return;
  // Android 14+ may not answer until the download ends; it continues after the timeout.
  await waitWithTimeout(
    ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: LOCALE }),
    INSTALL_TIMEOUT_MS,
  );
}
