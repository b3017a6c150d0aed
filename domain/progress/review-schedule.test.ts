import { getLocalDateDaysAgo } from '@/test/database/factories';
import { setUpTimeZone } from '@/test/database/time-zone';

import { calculateDueDate } from './review-schedule';

/** `scores` are of consecutive days that end today, oldest first. */
function createCompletionDays(scores: (number | null)[]) {
  return [...scores].reverse().map((lowestScore, age) => ({
    scenarioId: 'cafe_order',
    localDate: getLocalDateDaysAgo(age),
    lowestScore,
  }));
}

describe('calculateDueDate', () => {
  it('returns null without a completion', () => {
    expect(calculateDueDate([])).toBeNull();
  });

  it.each([
    [1, [90]],
    [3, [90, 90]],
    [7, [90, 90, 90]],
    [14, [90, 90, 90, 90]],
    [30, [90, 90, 90, 90, 90]],
    [30, [90, 90, 90, 90, 90, 90]],
    [7, [null, null, null]],
    [7, [90, 90, 70]],
    [1, [90, 90, 69]],
    [3, [90, 90, 69, 90]],
    [3, [50, 90, 0, null]],
  ])('uses a %i-day interval after scores %j', (intervalDays, scores) => {
    expect(calculateDueDate(createCompletionDays(scores))).toBe(getLocalDateDaysAgo(-intervalDays));
  });
});

describe('calculateDueDate west of UTC', () => {
  setUpTimeZone('America/New_York');

  it('adds a calendar day across a daylight-saving change', () => {
    const day = { scenarioId: 'cafe_order', localDate: '2027-11-07', lowestScore: null };

    expect(calculateDueDate([day])).toBe('2027-11-08');
  });
});
