import type { Line } from '@/domain/catalog/catalog.types';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { estimateSessionMinutes, getExtensionLimitMs, getPlaybackMs } from './turn-timing';

const LINE = { speaker: 'user', durationMs: 1800 } as Line;

it('divides the playback time by the speed', () => {
  expect(getPlaybackMs(LINE, { ...DEFAULT_SETTINGS, speed: 1.5 })).toBe(1200);
});

it.each([
  [0.5, 7200],
  [1, 3600],
  [1.5, 3000],
])('limits the extension at speed %p to %p ms', (speed, expectedMs) => {
  expect(getExtensionLimitMs(LINE, { ...DEFAULT_SETTINGS, speed })).toBe(expectedMs);
});

describe('estimateSessionMinutes', () => {
  it.each([
    ['narrator', {}, 23],
    ['user', { delaySec: 3 }, 58],
    ['user', { delaySec: 0.5 }, 46],
    ['user', { mode: 'simultaneous' }, 33],
  ] as const)('estimates 600 %s lines with %j at %p', (speaker, options, expectedMinutes) => {
    const lines = Array<Line>(600).fill({ ...LINE, speaker });

    expect(estimateSessionMinutes(lines, { ...DEFAULT_SETTINGS, ...options })).toBe(
      expectedMinutes,
    );
  });

  it('returns at least 1', () => {
    expect(estimateSessionMinutes([LINE], DEFAULT_SETTINGS)).toBe(1);
  });
});
