import { normalizeLoudness, trimSilence } from './pcm';

describe('trimSilence', () => {
  it('removes silence only at the ends', () => {
    const samples = Int16Array.of(0, 5, 9000, 0, -9000, -5, 0);

    expect(trimSilence(samples)).toEqual(Int16Array.of(9000, 0, -9000));
  });

  it('rejects silent audio', () => {
    expect(() => trimSilence(Int16Array.of(0, 5, 0))).toThrow('silent');
  });
});

describe('normalizeLoudness', () => {
  it('gives quiet and loud audio the same level', () => {
    const quietSamples = Int16Array.of(1000, -1000);
    const loudSamples = Int16Array.of(20_000, -20_000);

    expect(normalizeLoudness(quietSamples)).toEqual(normalizeLoudness(loudSamples));
  });

  it('limits the gain to keep peaks at -2 dBFS', () => {
    const samples = new Int16Array(1000).fill(500).with(0, 20_000);

    const [peak] = normalizeLoudness(samples);

    expect(20 * Math.log10(peak! / 2 ** 15)).toBeCloseTo(-2);
  });
});
