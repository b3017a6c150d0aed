import { createStore } from 'zustand/vanilla';

import { SAMPLE_HISTORY_KINDS } from './sample-history/plans';

/** Each key is a URL parameter and a row of the panel; the first value is the default. */
export const PREVIEW_CHOICES = {
  recognizer: ['wordErrors', 'accurate', 'nospeech', 'denied', 'busy', 'unavailable'],
  headphones: ['off', 'on'],
  interruption: ['none', 'call', 'unplug'],
  corruptClip: ['none', 'one', 'all'],
  storage: ['working', 'slow', 'full', 'unreadable'],
  history: ['none', ...SAMPLE_HISTORY_KINDS],
} as const;

export type PreviewOptionName = keyof typeof PREVIEW_CHOICES;
export type PreviewOptions = {
  [Name in PreviewOptionName]: (typeof PREVIEW_CHOICES)[Name][number];
};
export type RecognizerBehaviour = PreviewOptions['recognizer'];

export const PREVIEW_OPTION_NAMES = Object.keys(PREVIEW_CHOICES) as PreviewOptionName[];

function parseOptions(parameters: URLSearchParams): PreviewOptions {
  const entries = PREVIEW_OPTION_NAMES.map((name) => {
    const choices: readonly string[] = PREVIEW_CHOICES[name];
    const value = parameters.get(name) ?? PREVIEW_CHOICES[name][0];
    if (!choices.includes(value)) {
      throw new Error(`Invalid URL parameter: ${name}=${value}, expected ${choices.join(' | ')}`);
    }
    return [name, value];
  });
  return Object.fromEntries(entries) as PreviewOptions;
}

export const previewStore = createStore<PreviewOptions>(() =>
  parseOptions(new URLSearchParams(window.location.search)),
);
