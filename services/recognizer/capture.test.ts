import {
  advanceUntilSettled,
  IOS_FINAL_CONFIDENCE,
  MICROPHONE_SETUP_MS,
  phone,
  setUpPhone,
  speechModule,
  speechSimulator,
  SUPPORTED_MODELS,
} from '@/test/native';
import { createFinal, createPartial } from '@/test/native/speech-results';

import { createRecognizer } from './recognizer.service';
import type { Recognizer } from './recognizer.types';
import { joinWords } from './transcript';
import { createAudioSession } from '../audio/audio-session.service';

const WINDOW_MS = 10_000;

let recognizer: Recognizer;

const startCapture = () => advanceUntilSettled(recognizer.start(WINDOW_MS));
const stopCapture = () => advanceUntilSettled(recognizer.stop());

describe.each(SUPPORTED_MODELS)('capture on $name', (model) => {
  beforeEach(() => {
    setUpPhone(model);
    recognizer = createRecognizer(createAudioSession());
  });

  describe('while starting', () => {
    it('rejects with the native error when no end follows it', async () => {
      speechModule.start.mockImplementationOnce(() =>
        speechSimulator.emit('error', { error: 'not-allowed' }),
      );

      await expect(startCapture()).rejects.toMatchObject({ code: 'unavailable' });
    });

    it('rejects with failed when the native start throws', async () => {
      speechModule.start.mockImplementationOnce(() => {
        throw new Error('Invalid options');
      });

      await expect(startCapture()).rejects.toMatchObject({ code: 'failed' });
    });

    it('rejects with failed when the microphone never opens', async () => {
      speechModule.start.mockImplementationOnce(() => {});

      await expect(startCapture()).rejects.toMatchObject({ code: 'failed' });
    });

    it('closes a microphone that opens after the timeout', async () => {
      speechModule.start.mockImplementationOnce((options) => {
        setTimeout(() => speechSimulator.start(options), 60_000);
      });

      await Promise.allSettled([startCapture()]);
      await jest.runAllTimersAsync();

      expect(phone.isMicrophoneOpen).toBe(false);
    });

    it('ignores late events of the previous capture', async () => {
      const pendingStart = recognizer.start(WINDOW_MS);
      await jest.advanceTimersByTimeAsync(MICROPHONE_SETUP_MS / 2);

      speechSimulator.emit('result', createFinal('bonjour'));
      speechSimulator.emit('error', { error: 'aborted' });
      speechSimulator.emit('end');
      await advanceUntilSettled(pendingStart);
      speechSimulator.speak('merci');

      expect(await stopCapture()).toMatchObject({ text: 'merci' });
    });
  });

  describe('while listening', () => {
    beforeEach(startCapture);

    it('reports all words so far with each partial result', async () => {
      const texts: string[] = [];
      recognizer.onPartial((words) => texts.push(joinWords(words)));

      speechSimulator.speak('un café');
      await jest.advanceTimersByTimeAsync(0);

      expect(texts).toEqual(['un', 'un café']);
    });

    it('keeps earlier words when speech resumes after a pause', async () => {
      speechSimulator.speak('je voudrais');
      speechSimulator.pauseSpeech();
      speechSimulator.speak('un café');

      expect(await stopCapture()).toMatchObject({ text: 'je voudrais un café' });
    });

    it('keeps a partial result that ends in nomatch', async () => {
      speechSimulator.emit('result', createPartial('oui'));
      speechSimulator.emit('nomatch');
      speechSimulator.speak('merci');

      expect(await stopCapture()).toMatchObject({ text: 'oui merci' });
    });

    it('stays open through more than three silent seconds', async () => {
      await jest.advanceTimersByTimeAsync(WINDOW_MS - 1);

      expect(phone.isMicrophoneOpen).toBe(true);
    });

    it('closes the microphone when the window ends', async () => {
      await jest.advanceTimersByTimeAsync(WINDOW_MS);

      expect(phone.isMicrophoneOpen).toBe(false);
    });

    it('does not extend the window for a duplicate start event', async () => {
      await jest.advanceTimersByTimeAsync(WINDOW_MS / 2);

      speechSimulator.emit('start');
      await jest.advanceTimersByTimeAsync(WINDOW_MS / 2);

      expect(phone.isMicrophoneOpen).toBe(false);
    });

    it('reports that the system took the microphone', async () => {
      const listener = jest.fn();
      recognizer.onInterruption(listener);

      speechSimulator.failWith('interrupted');
      await jest.advanceTimersByTimeAsync(0);

      expect(listener).toHaveBeenCalledTimes(1);
    });

    it('rejects with nospeech when nothing is said', async () => {
      await expect(stopCapture()).rejects.toMatchObject({ code: 'nospeech' });
    });
  });

  describe('when stopping', () => {
    beforeEach(async () => {
      await startCapture();
      speechSimulator.speak('oui');
    });

    it('returns the words when silence precedes the stop', async () => {
      speechSimulator.pauseSpeech();

      expect(await stopCapture()).toMatchObject({ text: 'oui' });
    });

    it('returns the words after the window has ended', async () => {
      await jest.advanceTimersByTimeAsync(2 * WINDOW_MS);

      expect(await stopCapture()).toMatchObject({ text: 'oui' });
    });

    it('returns a word confidence on iOS only', async () => {
      if (model.os === 'android') speechSimulator.pauseSpeech();

      const { words } = await stopCapture();

      expect(words).toEqual([
        { w: 'oui', confidence: model.os === 'ios' ? IOS_FINAL_CONFIDENCE : null },
      ]);
    });

    it('returns the pending partial when a client error replaces the final', async () => {
      speechModule.stop.mockImplementationOnce(() => speechSimulator.failWith('client'));

      expect(await stopCapture()).toMatchObject({ text: 'oui' });
    });

    it('keeps a short word when its final is empty', async () => {
      speechModule.stop.mockImplementationOnce(() => {
        speechSimulator.emit('result', createFinal(''));
        speechSimulator.end();
      });

      expect(await stopCapture()).toMatchObject({ text: 'oui' });
    });

    it('closes the microphone when the native stop is ignored', async () => {
      speechModule.stop.mockImplementationOnce(() => {});

      await stopCapture();

      expect(phone.isMicrophoneOpen).toBe(false);
    });

    it('returns the words when the end event never arrives', async () => {
      speechModule.stop.mockImplementationOnce(() => {});
      speechModule.abort.mockImplementationOnce(() => {});

      expect(await stopCapture()).toMatchObject({ text: 'oui' });
    });

    it('leaves no timer running', async () => {
      await stopCapture();

      expect(jest.getTimerCount()).toBe(0);
    });
  });
});
