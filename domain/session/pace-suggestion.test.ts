import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { createSessionSummary, type SummaryOverrides } from '@/test/database/factories';

import { suggestPace } from './pace-suggestion';

describe('suggestPace', () => {
  it.each([
    [
      { delaySec: 3, speed: 1 },
      { setting: 'delaySec', value: 2.5 },
    ],
    [
      { delaySec: 1.5, speed: 1 },
      { setting: 'delaySec', value: 1 },
    ],
    [
      { delaySec: 1, speed: 1 },
      { setting: 'speed', value: 1.1 },
    ],
    [
      { delaySec: 0.5, speed: 1.1 },
      { setting: 'speed', value: 1.2 },
    ],
    [{ delaySec: 1, speed: 1.5 }, null],
  ])('after a score of 85 at the defaults %j returns %j', (pace, expectedSuggestion) => {
    const summary = createSessionSummary({ session: { avgScore: 85 }, attempts: [pace] });

    expect(suggestPace(summary, { ...DEFAULT_SETTINGS, ...pace })).toEqual(expectedSuggestion);
  });

  it('steps from the default after a session that was harder', () => {
    const summary = createSessionSummary({ attempts: [{ delaySec: 1 }] });

    expect(suggestPace(summary, DEFAULT_SETTINGS)).toEqual({ setting: 'delaySec', value: 2.5 });
  });

  it.each<[string, SummaryOverrides]>([
    ['a score of 84', { session: { avgScore: 84 } }],
    ['an unscored session', { session: { avgScore: null, isFullyScored: false } }],
    ['a partly scored session', { session: { isFullyScored: false } }],
    ['a retry', { session: { sessionType: 'retry' } }],
    ['one simultaneous attempt', { attempts: [{}, { mode: 'simultaneous' }] }],
  ])('returns null after %s', (_, overrides) => {
    expect(suggestPace(createSessionSummary(overrides), DEFAULT_SETTINGS)).toBeNull();
  });
});
