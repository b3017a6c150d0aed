import { registerRootComponent } from 'expo';

import { Preview } from './Preview';

// In a browser, expo-audio drops the promise of `play()`, which rejects when a clip is paused early.
window.addEventListener(
  'unhandledrejection',
  (event) => {
    // eslint-disable-next-line no-restricted-properties -- `event` is not an AbortSignal.
    const error: unknown = event.reason;
    if (!(error instanceof DOMException) || error.name !== 'AbortError') return;
    event.preventDefault();
    event.stopImmediatePropagation();
  },
  { capture: true },
);

// React Navigation would replace the title, which says that the microphone is simulated.
const { title } = document;
Object.defineProperty(document, 'title', { get: () => title, set: () => {} });

registerRootComponent(Preview);
