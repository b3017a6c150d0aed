import type { Page } from '@playwright/test';

import type { TimeRange } from '@/domain/catalog/catalog.types';

/** A media element's state when its clip stopped. */
interface PlayedClip {
  /** The catalogue's `audioFile`: the URL's file name without its content hash. */
  audioFile: string;
  playbackRate: number;
  preservesPitch: boolean;
  playedRanges: TimeRange[];
  elapsedMs: number;
  /** On the page's `performance.now()` clock. */
  stopTimeMs: number;
}

interface AudioProbe {
  /** The element on which `play` was called last. */
  latestElement: HTMLMediaElement | null;
  playedClips: PlayedClip[];
  maxConcurrentClipCount: number;
}

declare global {
  interface Window {
    audioProbe: AudioProbe;
  }
}

/** Wraps `play` and `pause`, because expo-audio never attaches its elements to the document. */
export async function installAudioProbe(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const probe: AudioProbe = { latestElement: null, playedClips: [], maxConcurrentClipCount: 0 };
    const startTimesMs = new Map<HTMLMediaElement, number>();
    const { play, pause } = HTMLMediaElement.prototype;
    window.audioProbe = probe;

    HTMLMediaElement.prototype.play = function () {
      const playPromise = play.call(this);
      startTimesMs.set(this, performance.now());
      const playingCount = [...startTimesMs.keys()].filter((element) => !element.paused).length;
      probe.maxConcurrentClipCount = Math.max(probe.maxConcurrentClipCount, playingCount);
      probe.latestElement = this;
      return playPromise;
    };

    // The player pauses every clip, a finished one too, before it unloads the element.
    HTMLMediaElement.prototype.pause = function () {
      pause.call(this);
      const startTimeMs = startTimesMs.get(this);
      if (startTimeMs === undefined) return;
      startTimesMs.delete(this);
      probe.playedClips.push({
        audioFile: this.src.replace(/^.*\/|\.[0-9a-f]{32}/g, ''),
        playbackRate: this.playbackRate,
        preservesPitch: this.preservesPitch,
        playedRanges: Array.from({ length: this.played.length }, (_, index) => ({
          startMs: Math.round(this.played.start(index) * 1000),
          endMs: Math.round(this.played.end(index) * 1000),
        })),
        elapsedMs: performance.now() - startTimeMs,
        stopTimeMs: performance.now(),
      });
    };
  });
}

export function getPlayedClips(page: Page): Promise<PlayedClip[]> {
  return page.evaluate(() => window.audioProbe.playedClips);
}

export function getMaxConcurrentClipCount(page: Page): Promise<number> {
  return page.evaluate(() => window.audioProbe.maxConcurrentClipCount);
}

export async function waitForPlayedClips(page: Page, clipCount: number): Promise<void> {
  await page.waitForFunction((count) => window.audioProbe.playedClips.length >= count, clipCount, {
    polling: 100,
  });
}

/** Runs `startClip` and returns the next clip that stops. */
export async function recordClip(page: Page, startClip: () => Promise<void>): Promise<PlayedClip> {
  const clipIndex = (await getPlayedClips(page)).length;
  await startClip();
  await waitForPlayedClips(page, clipIndex + 1);
  return (await getPlayedClips(page))[clipIndex]!;
}
