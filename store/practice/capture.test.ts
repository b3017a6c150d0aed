import { createFakeServices, type FakeServices } from '@/test/fakes';
import { NARRATOR_LINE, startPractice, USER_LINE } from '@/test/fakes/practice-harness';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  services = createFakeServices();
});

describe('scoring', () => {
  it('stores a score of 75 when one of four words is missing', async () => {
    services.recognizer.setScript({ transcript: 'je voudrais café' });
    const practice = await startPractice(services);

    await practice.advanceToPhase('gap');

    const wordScores = ['good', 'good', 'missed', 'good'].map((status) => ({ status }));
    expect(await practice.loadAttempts()).toMatchObject([
      { recognizedText: 'je voudrais café', score: 75, wordScores },
    ]);
  });

  it('stores a match with unknown confidence as good', async () => {
    services.recognizer.setScript({ confidence: null });
    const practice = await startPractice(services);

    await practice.advanceToPhase('gap');

    const [attempt] = await practice.loadAttempts();
    expect(attempt?.wordScores[0]).toMatchObject({ confidence: null, status: 'good' });
  });

  it('marks every word as missed when no speech is detected', async () => {
    services.recognizer.setScript({ transcript: '' });
    const practice = await startPractice(services);

    await practice.advanceToPhase('gap');

    expect(await practice.loadAttempts()).toMatchObject([
      { recognizedText: '', score: 0, wordScores: Array(4).fill({ status: 'missed' }) },
    ]);
  });

  it('publishes words as they are recognized', async () => {
    services.recognizer.setScript({ wordIntervalMs: 400 });
    const practice = await startPractice(services);
    await practice.advanceToPhase('countdown');

    await jest.advanceTimersByTimeAsync(800);

    expect(practice.getState().partialWords).toMatchObject([{ w: 'Je' }, { w: 'voudrais' }]);
  });
});

describe.each(['delayed', 'simultaneous'] as const)('%s mode', (mode) => {
  it('never opens the microphone with feedback off', async () => {
    const practice = await startPractice(services, { mode, feedbackEnabled: false });

    await practice.advanceToPhase('completed');

    expect(services.recognizer.startCount).toBe(0);
  });

  it('reports no problem with feedback off', async () => {
    services.recognizer.readiness = 'permissionBlocked';
    services.audioEnvironment.areHeadphonesConnected = false;
    const practice = await startPractice(services, { mode, feedbackEnabled: false });

    await practice.advanceToPhase('gap');

    expect(practice.getState().captureProblem).toBeNull();
  });

  it('does not capture a narrator line', async () => {
    const practice = await startPractice(services, { mode, lines: [NARRATOR_LINE, USER_LINE] });

    await practice.advanceToPhase('gap');

    expect(services.recognizer.startCount).toBe(0);
  });

  describe.each(['startError', 'stopError'] as const)('with a %s', (errorField) => {
    it.each(['denied', 'busy', 'unavailable', 'failed'])('reports %s', async (code) => {
      services.recognizer.setScript({ [errorField]: code });
      const practice = await startPractice(services, { mode });

      await practice.advanceToPhase('gap');

      expect(practice.getState().captureProblem).toBe(code);
    });

    it('continues with unscored attempts', async () => {
      services.recognizer.setScript({ [errorField]: 'busy' });
      const practice = await startPractice(services, { mode });

      await practice.advanceToPhase('completed');

      expect(await practice.loadAttempts()).toMatchObject([{ score: null }, { score: null }]);
    });
  });
});

describe('a problem that changes during a session', () => {
  it('reports a revoked permission as denied', async () => {
    const practice = await startPractice(services);
    await practice.advanceToPhase('gap');

    services.recognizer.readiness = 'permissionBlocked';
    await practice.advanceToPhase('countdown');

    expect(practice.getState().captureProblem).toBe('denied');
  });

  it('clears the problem when the microphone opens again', async () => {
    services.recognizer.queueScripts({ startError: 'busy' });
    const practice = await startPractice(services);
    await practice.advanceToPhase('gap');

    await practice.advanceToPhase('countdown');

    expect(practice.getState().captureProblem).toBeNull();
  });
});

describe('audio route', () => {
  it.each([
    { mode: 'simultaneous', hasHeadphones: true, score: 100 },
    { mode: 'simultaneous', hasHeadphones: false, score: null },
    { mode: 'delayed', hasHeadphones: false, score: 100 },
  ] as const)(
    'stores score=$score in $mode mode with hasHeadphones=$hasHeadphones',
    async ({ mode, hasHeadphones, score }) => {
      services.audioEnvironment.areHeadphonesConnected = hasHeadphones;
      const practice = await startPractice(services, { mode });

      await practice.advanceToPhase('gap');

      expect(await practice.loadAttempts()).toMatchObject([{ score }]);
    },
  );

  it('reports the loudspeaker instead of the words that it plays', async () => {
    services.audioEnvironment.areHeadphonesConnected = false;
    const practice = await startPractice(services, { mode: 'simultaneous' });

    await practice.advanceToPhase('finalizing');

    expect(practice.getState()).toMatchObject({ captureProblem: 'loudspeaker', partialWords: [] });
  });

  it('still captures on the loudspeaker', async () => {
    services.audioEnvironment.areHeadphonesConnected = false;

    await startPractice(services, { mode: 'simultaneous' });

    expect(services.recognizer.isCapturing).toBe(true);
  });

  it('stores no score when the output moves to the loudspeaker during the line', async () => {
    const practice = await startPractice(services, { mode: 'simultaneous' });

    services.audioEnvironment.areHeadphonesConnected = false;
    await practice.advanceToPhase('gap');

    expect(await practice.loadAttempts()).toMatchObject([{ score: null }]);
  });
});
