import type { RepliqueDeviceModule } from '@/modules/replique-device';

import { audioFocusSimulator } from './audio-focus.simulator';
import { NativeEmitter } from './native-emitter';
import { phone, type PhoneModel } from './phone-state';
import { respondLater } from './respond-later';

const emitter = new NativeEmitter();

function assertPlatform(expectedOs: PhoneModel['os']): void {
  if (phone.os !== expectedOs) throw new TypeError(`Native function is undefined: os=${phone.os}`);
}

export const deviceModule = {
  hasHeadphones: () => phone.hasHeadphones,
  isCallActive: () => phone.isCallActive,
  addListener: (eventName, listener) => emitter.addListener(eventName, listener),
  requestAudioFocus() {
    assertPlatform('android');
    if (audioFocusSimulator.hasRequest('localModule')) return;
    audioFocusSimulator.requestTransientFocus('localModule');
  },
  abandonAudioFocus() {
    assertPlatform('android');
    audioFocusSimulator.abandonFocus('localModule');
  },
  allowHapticsDuringRecording() {
    assertPlatform('ios');
    phone.allowsHapticsDuringRecording = true;
  },
  supportsOnDeviceRecognition: (locale) =>
    respondLater(() => locale === 'fr-FR' && phone.isFrenchInstalled),
  excludeFromBackup: jest.fn(async () => {}),
} satisfies RepliqueDeviceModule;

export const deviceSimulator = {
  reset: () => emitter.removeAllListeners(),

  unplugHeadphones() {
    phone.hasHeadphones = false;
    emitter.emit('onUnplug');
  },
};
