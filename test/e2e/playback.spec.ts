import { expect } from '@playwright/test';

import { getMaxConcurrentClipCount, recordClip } from './support/audio-probe';
import { test } from './support/fixtures';
import { launchApp, practiseFirstUserLine, startPractice } from './support/flows';
import { tapRapidly } from './support/gestures';
import { getButton } from './support/locators';
import { FIRST_LINE, SCENARIO } from './support/scenario';

/** Covers the start of the audio output and the delivery of the `pause` event. */
const PLAYBACK_TOLERANCE_MS = 200;
/** Half of the silence that separates the words of a track. */
const MAX_OVERRUN_MS = 200;

test.beforeEach(({ page }) => launchApp(page, { feedbackEnabled: true }));

test('a line at 1.5× plays in two thirds of its duration', async ({ page }) => {
  await recordClip(page, () => startPractice(page, { speed: 1.5, advance: 'manual' }));

  // A busy machine can delay any single playback, so the line is replayed on failure.
  await expect(async () => {
    const { elapsedMs } = await recordClip(page, () => getButton(page, 'Replay').tap());

    expect(Math.abs(elapsedMs - FIRST_LINE.durationMs / 1.5)).toBeLessThan(PLAYBACK_TOLERANCE_MS);
  }).toPass();
});

test('a line at 1.5× keeps its pitch', async ({ page }) => {
  const clip = await recordClip(page, () => startPractice(page, { speed: 1.5 }));

  expect(clip).toMatchObject({ playbackRate: 1.5, preservesPitch: true });
});

test('a tapped word plays only its range of the word track', async ({ page }) => {
  const { audioFile, ranges } = SCENARIO.wordTrack;
  const { startMs, endMs } = ranges.voudrais!;
  await practiseFirstUserLine(page);

  // A busy machine can delay the timer that stops the clip, so the word is replayed on failure.
  await expect(async () => {
    const clip = await recordClip(page, () => getButton(page, /^voudrais,/).tap());

    expect(clip).toMatchObject({ audioFile, playedRanges: [{ startMs }] });
    expect(clip.playedRanges[0]?.endMs).toBeGreaterThanOrEqual(endMs);
    expect(clip.playedRanges[0]?.endMs).toBeLessThan(endMs + MAX_OVERRUN_MS);
  }).toPass();
});

// Taps with no interval arrive while a clip loads; slower taps arrive while it plays.
for (const intervalMs of [0, 150]) {
  test(`transport taps ${intervalMs} ms apart never overlap two clips`, async ({ page }) => {
    await startPractice(page, { advance: 'manual' });
    const next = getButton(page, 'Next');
    const previous = getButton(page, 'Previous');
    const playPause = getButton(page, /^(Pause|Play|Replay)$/);
    const sequence = [
      next,
      next,
      previous,
      playPause,
      playPause,
      next,
      playPause,
      previous,
      previous,
    ];

    await tapRapidly(page, [...sequence, ...sequence], intervalMs);
    await expect(page.getByText("When you're ready")).toBeVisible();

    expect(await getMaxConcurrentClipCount(page)).toBe(1);
  });
}
