import type { RepliqueDeviceModule } from '@/modules/replique-device';

import { NativeEmitter } from './native-emitter';
import { phone } from './phone-state';
import { respondLater } from './respond-later';

const emitter = new NativeEmitter();

export const deviceModule = {
  hasHeadphones: () => phone.hasHeadphones,
  isCallActive: () => phone.isCallActive,
  addListener: (eventName, listener) => emitter.addListener(eventName, listener),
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
