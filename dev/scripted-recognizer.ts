import type { HeardWord } from '@/domain/scoring/scoring.types';
import {
  type Recognizer,
  RecognizerError,
  type RecognizerReadiness,
} from '@/services/recognizer/recognizer.types';
import { joinWords } from '@/services/recognizer/transcript';
import { waitForTimeout } from '@/utils/wait-for-timeout';

import { Emitter } from './emitter';
import type { PlayedLine } from './preview-audio';
import { previewStore, type RecognizerBehaviour } from './preview-store';
import { scriptAccurateSpeech, type ScriptedWord, scriptFaultySpeech } from './speech-script';

/** In simultaneous mode, the line's playback starts within this time after the capture. */
const REACTION_TIME_MS = 150;

const READINESS_OVERRIDES: Partial<Record<RecognizerBehaviour, RecognizerReadiness>> = {
  denied: 'permissionBlocked',
  unavailable: 'languageInstallable',
};

function getBehaviour(): RecognizerBehaviour {
  return previewStore.getState().recognizer;
}

function scriptSpeech(playedLine: PlayedLine | null): ScriptedWord[] {
  if (!playedLine || getBehaviour() === 'nospeech') return [];
  const scriptLine = getBehaviour() === 'accurate' ? scriptAccurateSpeech : scriptFaultySpeech;
  return scriptLine(playedLine.line, playedLine.speed);
}

/** Simulates a learner who repeats the line that played last. It opens no microphone. */
export function createScriptedRecognizer(getPlayedLine: () => PlayedLine | null): Recognizer {
  const partials = new Emitter<HeardWord[]>();
  let speechController = new AbortController();
  let heardWords: HeardWord[] = [];

  async function emitWords(signal: AbortSignal): Promise<void> {
    await waitForTimeout(REACTION_TIME_MS, signal);
    let elapsedMs = 0;
    for (const { offsetMs, ...word } of scriptSpeech(getPlayedLine())) {
      await waitForTimeout(offsetMs - elapsedMs, signal);
      if (signal.aborted) return;
      elapsedMs = offsetMs;
      heardWords = [...heardWords, word];
      partials.emit(heardWords);
    }
  }

  return {
    getReadiness: async () => READINESS_OVERRIDES[getBehaviour()] ?? 'ready',
    requestPermission: async () => {},
    installLanguage: async () => previewStore.setState({ recognizer: 'wordErrors' }),
    onPartial: partials.subscribe,
    onInterruption: new Emitter().subscribe,
    abort: () => speechController.abort(),
    deleteRecordings: async () => {},

    async start() {
      const behaviour = getBehaviour();
      if (behaviour === 'denied' || behaviour === 'busy' || behaviour === 'unavailable') {
        throw new RecognizerError(behaviour);
      }
      heardWords = [];
      speechController = new AbortController();
      void emitWords(speechController.signal);
    },

    async stop() {
      speechController.abort();
      if (heardWords.length === 0) throw new RecognizerError('nospeech');
      const text = joinWords(heardWords);
      // The model clip substitutes for the recording.
      return { text, words: heardWords, recordingUri: getPlayedLine()?.uri ?? null };
    },
  };
}
