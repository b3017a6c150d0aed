import { advanceUntilSettled, IOS_18, phone, setUpPhone } from '@/test/native';

import { toRecognitionResult, type CaptureReport } from './capture-result';

function getResult(overrides: Partial<CaptureReport>) {
  const report = { words: [{ w: 'oui', confidence: null }], recordingUri: null, error: null };
  return advanceUntilSettled(toRecognitionResult({ ...report, ...overrides }));
}

beforeEach(() => setUpPhone(IOS_18));

describe('toRecognitionResult', () => {
  it.each([
    ['not-allowed', 'unavailable'],
    ['service-not-allowed', 'unavailable'],
    ['language-not-supported', 'unavailable'],
    ['audio-capture', 'busy'],
    ['busy', 'busy'],
    ['interrupted', 'busy'],
    ['too-many-requests', 'busy'],
    ['client', 'failed'],
    ['network', 'failed'],
    ['unknown', 'failed'],
  ] as const)('maps %p to %p', async (error, expectedCode) => {
    await expect(getResult({ error })).rejects.toMatchObject({ code: expectedCode });
  });

  it.each(['not-allowed', 'service-not-allowed'] as const)(
    'maps %p to denied when the permission is missing',
    async (error) => {
      phone.permission = 'blocked';

      await expect(getResult({ error })).rejects.toMatchObject({ code: 'denied' });
    },
  );

  it.each([
    [null, 'nospeech'],
    ['no-speech', 'nospeech'],
    ['speech-timeout', 'nospeech'],
    ['timeout', 'failed'],
  ] as const)('maps %p without words to %p', async (error, expectedCode) => {
    await expect(getResult({ error, words: [] })).rejects.toMatchObject({ code: expectedCode });
  });

  it.each(['no-speech', 'speech-timeout', 'timeout'] as const)(
    'returns the words that preceded %p',
    async (error) => {
      expect(await getResult({ error })).toMatchObject({ text: 'oui' });
    },
  );
});
