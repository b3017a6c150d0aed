import {
  advanceUntilSettled,
  ANDROID_14,
  CACHE_URI,
  IOS_18,
  setUpPhone,
  speechSimulator,
  storage,
} from '@/test/native';

import { createRecognizer } from './recognizer.service';
import type { Recognizer } from './recognizer.types';
import { createAudioSession } from '../audio/audio-session.service';

const WINDOW_MS = 10_000;

let recognizer: Recognizer;

async function captureSpeech() {
  await advanceUntilSettled(recognizer.start(WINDOW_MS));
  speechSimulator.speak('bonjour');
  return advanceUntilSettled(recognizer.stop());
}

const listFileUris = () => [...storage.files.keys()];

describe.each([IOS_18, ANDROID_14])('recordings on $os', (model) => {
  beforeEach(() => {
    setUpPhone(model);
    recognizer = createRecognizer(createAudioSession());
  });

  it('keeps only the latest of 500 recordings', async () => {
    for (let captureIndex = 0; captureIndex < 499; captureIndex += 1) await captureSpeech();

    const { recordingUri } = await captureSpeech();

    expect(listFileUris()).toEqual([recordingUri]);
  });

  it('deletes the latest recording', async () => {
    await captureSpeech();

    await recognizer.deleteRecordings();

    expect(listFileUris()).toEqual([]);
  });

  it('deletes a recording that an aborted capture writes later', async () => {
    void Promise.allSettled([recognizer.start(WINDOW_MS)]);
    await jest.advanceTimersByTimeAsync(50);
    recognizer.abort();

    void recognizer.deleteRecordings();
    await jest.runAllTimersAsync();

    expect(listFileUris()).toEqual([]);
  });

  it('deletes the files that a killed app left', async () => {
    await captureSpeech();
    storage.files.set(`${CACHE_URI}/temp_6f1c2a90.pcm`, 'voice');

    await createRecognizer(createAudioSession()).deleteRecordings();

    expect(listFileUris()).toEqual([]);
  });

  it('leaves other cached files alone', async () => {
    const clipUri = `${CACHE_URI}/ExponentAsset-1a2b.mp3`;
    storage.files.set(clipUri, 'audio data');

    await recognizer.deleteRecordings();

    expect(listFileUris()).toEqual([clipUri]);
  });

  it('recognizes without a recording when storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    storage.isFull = true;

    expect(await captureSpeech()).toMatchObject({ text: 'bonjour', recordingUri: null });
  });
});
