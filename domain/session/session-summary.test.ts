import { createSessionSummary, createSpokenTurn } from '@/test/database/factories';

import type { Session } from './session.types';

describe('summarizeSession', () => {
  it('counts a repeated line once', () => {
    const summary = createSessionSummary({
      session: { playableLineCount: 7 },
      attempts: [{ lineOrder: 1 }, { lineOrder: 1 }, { lineOrder: 2 }],
    });

    expect(summary).toMatchObject({ attemptedLineCount: 2, totalLineCount: 7 });
  });

  it('never reports fewer lines than were attempted', () => {
    const summary = createSessionSummary({
      session: { playableLineCount: 1 },
      attempts: [{ lineOrder: 1 }, { lineOrder: 2 }],
    });

    expect(summary.totalLineCount).toBe(2);
  });

  it.each([
    [[69], ['line-1']],
    [[70], []],
    [[null], []],
    [[40, 90], []],
    [[90, 40], ['line-1']],
    [[40, null], ['line-1']],
  ])('maps line scores %j to weak lines %j', (scores, weakLineIds) => {
    const summary = createSessionSummary({ attempts: scores.map((score) => ({ score })) });

    expect(summary.weakLineIds).toEqual(weakLineIds);
  });

  it('takes the weakest words from the last attempt of each line', () => {
    const summary = createSessionSummary({
      attempts: [
        createSpokenTurn('Merci beaucoup.', 'beaucoup'),
        createSpokenTurn('Merci beaucoup.', 'merci'),
      ],
    });

    expect(summary.weakestWords).toMatchObject([{ text: 'beaucoup' }]);
  });

  it.each([
    [null, 'new_best'],
    [79, 'new_best'],
    [80, 'not_best'],
  ])('reports 80 after a best of %s as %s', (previousBestScore, expectedOutcome) => {
    const summary = createSessionSummary({ session: { avgScore: 80 }, previousBestScore });

    expect(summary.bestScoreOutcome).toBe(expectedOutcome);
  });

  it.each<[string, Partial<Session>]>([
    ['unscored', { avgScore: null, isFullyScored: false }],
    ['retry', { sessionType: 'retry' }],
    ['partly_scored', { isFullyScored: false }],
  ])('reports %s as the reason that a score does not count', (expectedOutcome, session) => {
    expect(createSessionSummary({ session }).bestScoreOutcome).toBe(expectedOutcome);
  });
});
