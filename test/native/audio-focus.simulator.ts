import { ANDROID_7, phone } from './phone-state';

type FocusClient = 'otherApp' | 'localModule' | 'expoAudio';

interface FocusRequest {
  client: FocusClient;
  onLoss?: () => void;
}

/** The last request has the focus. */
let focusStack: FocusRequest[] = [];

/** Follows Android's audio focus documentation. */
export const audioFocusSimulator = {
  reset() {
    focusStack = [];
  },

  get isOtherAppPlaying() {
    return focusStack.at(-1)?.client === 'otherApp';
  },

  hasRequest: (client: FocusClient) => focusStack.some((request) => request.client === client),

  requestTransientFocus(client: FocusClient, onLoss?: () => void) {
    if (phone.isCallActive) return;
    this.abandonFocus(client);
    focusStack.at(-1)?.onLoss?.();
    focusStack.push({ client, onLoss });
  },

  abandonFocus(client: FocusClient) {
    focusStack = focusStack.filter((request) => request.client !== client);
  },

  /** A music app requests permanent focus, which removes every other request. */
  startOtherApp() {
    focusStack.at(-1)?.onLoss?.();
    focusStack = [{ client: 'otherApp' }];
  },

  /** From Android 8 the system lowers the volume itself and does not notify the focus holder. */
  playNotificationSound() {
    if (phone.version <= ANDROID_7.version) focusStack.at(-1)?.onLoss?.();
  },
};
