import { expect, type Page } from '@playwright/test';

import { colors } from '@/constants/theme';

import { recordClip } from './support/audio-probe';
import { test } from './support/fixtures';
import { launchApp, startPractice } from './support/flows';
import { getButton } from './support/locators';
import { FIRST_LINE } from './support/scenario';

const MAX_OFFSET_MS = 150;

/** Replays the current line and returns, by word index, the media position at which it lit up. */
async function recordHighlightPositions(page: Page): Promise<number[]> {
  const recording = await page.evaluateHandle((highlightColor) => {
    const expectedStyle = document.createElement('span').style;
    // The assignment converts the colour to the rgb() form of a computed style.
    expectedStyle.color = highlightColor;
    const positionsMs: number[] = [];
    const observer = new MutationObserver(() => {
      const audio = window.audioProbe.latestElement;
      if (!audio || audio.paused) return;
      document.querySelectorAll('[data-testid="word"]').forEach((word, index) => {
        if (getComputedStyle(word).color !== expectedStyle.color) return;
        positionsMs[index] ??= audio.currentTime * 1000;
      });
    });
    observer.observe(document.body, { subtree: true, attributes: true });
    return { observer, positionsMs };
  }, colors.foreground);

  await recordClip(page, () => getButton(page, 'Replay').tap());

  return recording.evaluate(({ observer, positionsMs }) => {
    observer.disconnect();
    return positionsMs;
  });
}

for (const speed of [0.5, 1.5]) {
  test(`each word lights up within ${MAX_OFFSET_MS} ms of its timing at ${speed}×`, async ({
    page,
  }) => {
    await launchApp(page);
    await recordClip(page, () => startPractice(page, { speed, advance: 'manual' }));

    // A busy machine can delay any single frame, so the line is replayed on failure.
    await expect(async () => {
      const positionsMs = await recordHighlightPositions(page);

      FIRST_LINE.displayWords.forEach(({ text, startMs }, index) => {
        const offsetMs = Math.abs((positionsMs[index] ?? Infinity) - startMs);
        expect(offsetMs, `offset of "${text}"`).toBeLessThanOrEqual(MAX_OFFSET_MS);
      });
    }).toPass();
  });
}
