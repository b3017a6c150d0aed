import { clampOptions, DEFAULT_SETTINGS } from './settings';

describe('clampOptions', () => {
  it.each([
    [1.6, 1.5],
    [0.1, 0.5],
    [1.2000000476837158, 1.2],
    [Infinity, 1.5],
    [NaN, 1],
  ])('turns speed %p into %p', (speed, expectedSpeed) => {
    expect(clampOptions({ ...DEFAULT_SETTINGS, speed }).speed).toBe(expectedSpeed);
  });

  it.each([
    [0, 0.5],
    [11, 10],
    [2.3, 2.5],
    [NaN, 3],
  ])('turns delaySec %p into %p', (delaySec, expectedDelaySec) => {
    expect(clampOptions({ ...DEFAULT_SETTINGS, delaySec }).delaySec).toBe(expectedDelaySec);
  });
});
