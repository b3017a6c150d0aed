import type { ExpoSpeechRecognitionResultEvent } from 'expo-speech-recognition';

import { createFinal, createPartial } from '@/test/native/speech-results';

import { accumulateResult, EMPTY_TRANSCRIPT, getWords, joinWords } from './transcript';

function accumulateWords(
  events: ExpoSpeechRecognitionResultEvent[],
  options = { restartsWithoutFinal: false },
) {
  return getWords(
    events.reduce(
      (transcript, event) => accumulateResult(transcript, event, options),
      EMPTY_TRANSCRIPT,
    ),
  );
}

describe('accumulateResult', () => {
  it('replaces a partial with the next one', () => {
    const words = accumulateWords([
      createPartial('quatorze heures trente'),
      createPartial('14h30'),
    ]);

    expect(joinWords(words)).toBe('14h30');
  });

  it('replaces a partial with its final', () => {
    const words = accumulateWords([createPartial('je voudrai'), createFinal('je voudrais')]);

    expect(joinWords(words)).toBe('je voudrais');
  });

  it('appends the pending partial to earlier finals', () => {
    const words = accumulateWords([
      createFinal('bonjour'),
      createFinal(' un café'),
      createPartial(' merci'),
    ]);

    expect(joinWords(words)).toBe('bonjour un café merci');
  });

  it('commits the pending partial when the final is empty', () => {
    const words = accumulateWords([createPartial('oui'), createFinal(''), createPartial('merci')]);

    expect(joinWords(words)).toBe('oui merci');
  });

  it('ignores a blank partial', () => {
    expect(joinWords(accumulateWords([createPartial('oui'), createPartial(' ')]))).toBe('oui');
  });

  it('ignores a duplicate final', () => {
    const words = accumulateWords([createFinal('un café'), createFinal(' un café')]);

    expect(joinWords(words)).toBe('un café');
  });

  it('keeps a word that was spoken twice', () => {
    const words = accumulateWords([
      createFinal('vous'),
      createPartial('vous'),
      createFinal('vous'),
    ]);

    expect(joinWords(words)).toBe('vous vous');
  });

  it('takes confidences from finals only', () => {
    const words = accumulateWords([createFinal('un', 0.9), createPartial('café', 0.1)]);

    expect(words.map((word) => word.confidence)).toEqual([0.9, null]);
  });
});

describe('accumulateResult with restartsWithoutFinal', () => {
  it.each([
    ['je voudrais un café', 'merci', 'je voudrais un café merci'],
    ['je voudrais un café', 'Je', 'je voudrais un café Je'],
    ['bonjour madame', 'Je', 'bonjour madame Je'],
    ['je voudrais un café', 'Je voudrais', 'Je voudrais'],
    ['je vous', 'je', 'je'],
    ['jeu voudrait un', 'je voudrais un', 'je voudrais un'],
  ])('turns %p followed by %p into %p', (firstText, secondText, expectedText) => {
    const events = [createPartial(firstText), createPartial(secondText)];

    expect(joinWords(accumulateWords(events, { restartsWithoutFinal: true }))).toBe(expectedText);
  });
});
