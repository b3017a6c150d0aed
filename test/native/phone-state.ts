export interface PhoneModel {
  name: string;
  os: 'ios' | 'android';
  /** The major version on iOS and the API level on Android. */
  version: number;
}

export const IOS_17: PhoneModel = { name: 'iOS 17', os: 'ios', version: 17 };
export const IOS_18: PhoneModel = { name: 'iOS 18+', os: 'ios', version: 18 };
export const ANDROID_7: PhoneModel = { name: 'Android 7', os: 'android', version: 25 };
export const ANDROID_12: PhoneModel = { name: 'Android 12', os: 'android', version: 31 };
export const ANDROID_13: PhoneModel = { name: 'Android 13', os: 'android', version: 33 };
export const ANDROID_14: PhoneModel = { name: 'Android 14+', os: 'android', version: 34 };

export const SUPPORTED_MODELS = [IOS_17, IOS_18, ANDROID_13, ANDROID_14];

function createPhoneState(model: PhoneModel) {
  return {
    ...model,
    permission: 'granted' as 'granted' | 'undetermined' | 'blocked',
    hasOnDeviceRecognizer: true,
    isFrenchInstalled: true,
    hasHeadphones: false,
    isCallActive: false,
    isSpeakerphoneOn: false,
    isMicrophoneOpen: false,
    isSessionActive: false,
    /** The configuration of the iOS audio session. */
    session: { category: 'soloAmbient', categoryOptions: [] as string[], mode: 'default' },
    allowsHapticsDuringRecording: model.os === 'android',
    sessionChangeCount: 0,
  };
}

/** The operating system's state, which all simulators share and tests may change. */
export const phone = createPhoneState(IOS_18);

export function resetPhoneState(model: PhoneModel): void {
  Object.assign(phone, createPhoneState(model));
}
