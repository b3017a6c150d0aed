import { RepliqueDevice } from '@/modules/replique-device';

import type { AudioEnvironment } from './audio.types';

const CALL_POLL_INTERVAL_MS = 250;

/** Polls, because Android 11 and older have no call event that works without a phone permission. */
function subscribeToCallStart(listener: () => void): () => void {
  let wasCallActive = RepliqueDevice.isCallActive();
  const pollTimer = setInterval(() => {
    const isCallActive = RepliqueDevice.isCallActive();
    const hasCallStarted = isCallActive && !wasCallActive;
    wasCallActive = isCallActive;
    if (hasCallStarted) listener();
  }, CALL_POLL_INTERVAL_MS);
  return () => clearInterval(pollTimer);
}

export const audioEnvironment: AudioEnvironment = {
  hasHeadphones: () => RepliqueDevice.hasHeadphones(),

  onInterruption(listener) {
    const unsubscribeFromCalls = subscribeToCallStart(listener);
    const unplugSubscription = RepliqueDevice.addListener('onUnplug', listener);
    return () => {
      unsubscribeFromCalls();
      unplugSubscription.remove();
    };
  },
};
