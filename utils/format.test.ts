import { getLocalDateDaysAgo, NOW } from '@/test/database/factories';
import { setUpTimeZone } from '@/test/database/time-zone';

import {
  formatCount,
  formatDate,
  formatDelay,
  formatDuration,
  formatRelativeDate,
  formatSpeed,
  formatTime,
} from './format';

describe('formatSpeed', () => {
  it.each([
    [1, '1.0×'],
    [0.7 + 0.1, '0.8×'],
  ])('formats %d as %s', (speed, expected) => {
    expect(formatSpeed(speed)).toBe(expected);
  });
});

describe('formatDelay', () => {
  it('joins the unit with a no-break space', () => {
    expect(formatDelay(3)).toBe('3.0\u00a0s');
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [59_499, '0:59'],
    [59_500, '1:00'],
    [134_000, '2:14'],
    [3_605_000, '60:05'],
  ])('formats %d ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 days'],
    [1, '1 day'],
    [2, '2 days'],
  ])('formats %d as %s', (count, expected) => {
    expect(formatCount(count, 'day')).toBe(expected);
  });
});

describe('formatRelativeDate', () => {
  it.each([
    [0, 'Today'],
    [1, 'Yesterday'],
    [2, '7 Jan'],
    [299, '16 Mar'],
    [300, '15 Mar 2026'],
  ])('formats %d days ago as %s', (dayCount, expected) => {
    expect(formatRelativeDate(getLocalDateDaysAgo(dayCount), NOW)).toBe(expected);
  });

  it('applies the pattern to an older date', () => {
    expect(formatRelativeDate('2027-01-04', NOW, 'EEEE d MMMM')).toBe('Monday 4 January');
  });
});

describe.each([
  { timeZone: 'America/Los_Angeles', localTime: '15:05' },
  { timeZone: 'Asia/Tokyo', localTime: '08:05' },
])('in $timeZone', ({ timeZone, localTime }) => {
  setUpTimeZone(timeZone);

  it('formatTime returns the local 24-hour time', () => {
    expect(formatTime('2027-01-08T23:05:00.000Z')).toBe(localTime);
  });

  it('formatDate keeps the calendar day', () => {
    expect(formatDate('2027-01-01')).toBe('1 Jan');
  });

  it('formatRelativeDate changes at local midnight', () => {
    expect(formatRelativeDate('2027-01-08', new Date(2027, 0, 8, 23, 59))).toBe('Today');
    expect(formatRelativeDate('2027-01-08', new Date(2027, 0, 9, 0, 1))).toBe('Yesterday');
  });
});
