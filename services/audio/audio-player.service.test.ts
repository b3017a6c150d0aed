import {
  advanceUntilSettled,
  ANDROID_7,
  ANDROID_14,
  audioFocusSimulator,
  audioSimulator,
  CLIP_DURATION_MS,
  IOS_18,
  LOAD_MS,
  NATIVE_CALL_MS,
  phone,
  setUpPhone,
  storage,
} from '@/test/native';

import { createAudioPlayer } from './audio-player.service';
import { createAudioSession } from './audio-session.service';
import type { AudioPlayer, PlaybackRequest } from './audio.types';

const CLIP_URI = 'file:///bundle/line.mp3';
const WORD_RANGE = { startMs: 1000, endMs: 1500 };

let player: AudioPlayer;
let controller: AbortController;

function playClip(overrides: Partial<PlaybackRequest> = {}) {
  storage.files.set(CLIP_URI, 'audio data');
  return player.play({ uri: CLIP_URI, speed: 1, signal: controller.signal, ...overrides });
}

/** Returns in the middle of a clip. */
async function startClip() {
  const outcome = playClip();
  await jest.advanceTimersByTimeAsync(CLIP_DURATION_MS / 2);
  return { outcome };
}

async function collectPositions(overrides: Partial<PlaybackRequest>) {
  const positions: number[] = [];
  await advanceUntilSettled(
    playClip({ ...overrides, onPosition: (positionMs) => positions.push(positionMs) }),
  );
  return positions;
}

beforeEach(() => {
  player = createAudioPlayer(createAudioSession());
  controller = new AbortController();
});

describe.each([IOS_18, ANDROID_14])('audio player on $os', (model) => {
  beforeEach(() => setUpPhone(model));

  it('finishes at the end of the file', async () => {
    expect(await advanceUntilSettled(playClip())).toBe('finished');
  });

  it.each([0.5, 1.5])('divides the playback time by speed %p', async (speed) => {
    const startTime = Date.now();

    await advanceUntilSettled(playClip({ speed }));

    expect(Date.now() - startTime).toBeCloseTo(CLIP_DURATION_MS / speed, -2);
  });

  it('keeps the pitch', async () => {
    await advanceUntilSettled(playClip({ speed: 1.5 }));

    expect(audioSimulator.latestPlayer.pitchCorrectionQuality).toBe('high');
  });

  it('reports position 0 when sound starts', async () => {
    const [firstPosition] = await collectPositions({});

    expect(firstPosition).toBe(0);
  });

  it.each([0.5, 1.5])('reports the position at least every 50 ms at speed %p', async (speed) => {
    const positions = [...(await collectPositions({ speed })), CLIP_DURATION_MS];

    const steps = positions.slice(1).map((position, index) => position - positions[index]!);
    expect(Math.max(...steps) / speed).toBeLessThanOrEqual(50);
  });

  it('starts a range at its exact start', async () => {
    const [firstPosition] = await collectPositions({ range: WORD_RANGE });

    expect(firstPosition).toBe(WORD_RANGE.startMs);
  });

  it('stops a range at its end', async () => {
    const positions = await collectPositions({ range: WORD_RANGE });

    expect(positions.at(-1)).toBeCloseTo(WORD_RANGE.endMs, -2);
  });

  it('silences the clip synchronously on abort', async () => {
    await startClip();

    controller.abort();

    expect(audioSimulator.isAudible).toBe(false);
  });

  it.each([
    ['session activation', 1],
    ['loading', NATIVE_CALL_MS + 1],
    ['seeking', NATIVE_CALL_MS + LOAD_MS + 5],
  ])('stays silent after an abort during %s', async (_step, elapsedMs) => {
    void playClip({ range: WORD_RANGE });
    await jest.advanceTimersByTimeAsync(elapsedMs);

    controller.abort();
    await jest.advanceTimersByTimeAsync(100);

    expect(audioSimulator.isAudible).toBe(false);
  });

  it('does not play a request that is already aborted', async () => {
    controller.abort();

    expect(await playClip()).toBe('aborted');
  });

  it('aborts the active clip when another is requested', async () => {
    const { outcome } = await startClip();

    void playClip();

    expect(await outcome).toBe('aborted');
  });

  it('aborts the active clip when the session is released', async () => {
    const { outcome } = await startClip();

    void player.releaseSession();

    expect(await outcome).toBe('aborted');
  });

  it('plays again after the session was released', async () => {
    await startClip();
    await advanceUntilSettled(player.releaseSession());

    expect(await advanceUntilSettled(playClip())).toBe('finished');
  });

  it('reports a pause by the system as an interruption', async () => {
    const { outcome } = await startClip();

    audioSimulator.latestPlayer.pause();

    expect(await advanceUntilSettled(outcome)).toBe('interrupted');
  });

  it('does not resume when an interruption ends', async () => {
    const { outcome } = await startClip();
    audioSimulator.latestPlayer.pause();
    await advanceUntilSettled(outcome);

    audioSimulator.latestPlayer.resumeIfRegistered();

    expect(audioSimulator.isAudible).toBe(false);
  });

  it('fails when the file cannot be loaded', async () => {
    const outcome = playClip({ uri: 'file:///bundle/missing.mp3' });

    await jest.advanceTimersByTimeAsync(100);

    expect(await outcome).toBe('failed');
  });

  it.each([
    ['loading', NATIVE_CALL_MS + 1],
    ['playback', CLIP_DURATION_MS / 2],
  ])('fails when %s stalls', async (_step, elapsedMs) => {
    const outcome = playClip();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    audioSimulator.latestPlayer.isStalled = true;

    expect(await advanceUntilSettled(outcome)).toBe('failed');
  });

  it('holds no native player after 50 clips', async () => {
    for (let clipIndex = 0; clipIndex < 50; clipIndex += 1) {
      await advanceUntilSettled(playClip({ range: { startMs: 0, endMs: 40 } }));
    }

    expect(audioSimulator.players.filter(({ isReleased }) => isReleased)).toHaveLength(50);
  });
});

describe('audio player during a call', () => {
  it('reports an interruption when iOS refuses to activate the session', async () => {
    setUpPhone(IOS_18);
    phone.isCallActive = true;

    expect(await advanceUntilSettled(playClip())).toBe('interrupted');
  });

  it('reports an interruption when iOS took the session between clips', async () => {
    setUpPhone(IOS_18);
    await advanceUntilSettled(playClip());
    phone.isCallActive = true;

    expect(await advanceUntilSettled(playClip())).toBe('interrupted');
  });

  it('does not switch an Android call to the speakerphone', async () => {
    setUpPhone(ANDROID_14);
    phone.isCallActive = true;

    await advanceUntilSettled(playClip());

    expect(phone.isSpeakerphoneOn).toBe(false);
  });
});

describe('audio player while another Android app plays music', () => {
  beforeEach(() => {
    setUpPhone(ANDROID_14);
    audioFocusSimulator.startOtherApp();
  });

  it('keeps the music paused after a clip', async () => {
    await advanceUntilSettled(playClip());

    expect(audioFocusSimulator.isOtherAppPlaying).toBe(false);
  });

  it('resumes the music when the session is released', async () => {
    await startClip();

    await advanceUntilSettled(player.releaseSession());

    expect(audioFocusSimulator.isOtherAppPlaying).toBe(true);
  });

  it('reports an interruption when the music restarts during a clip', async () => {
    const { outcome } = await startClip();

    audioFocusSimulator.startOtherApp();

    expect(await advanceUntilSettled(outcome)).toBe('interrupted');
  });

  it('keeps restarted music paused after the next clip', async () => {
    await advanceUntilSettled(playClip());
    audioFocusSimulator.startOtherApp();

    await advanceUntilSettled(playClip());

    expect(audioFocusSimulator.isOtherAppPlaying).toBe(false);
  });
});

describe('audio player during a notification sound', () => {
  it.each([
    { model: ANDROID_14, expectedOutcome: 'finished' },
    { model: ANDROID_7, expectedOutcome: 'interrupted' },
  ])('reports $expectedOutcome on $model.name', async ({ model, expectedOutcome }) => {
    setUpPhone(model);
    const { outcome } = await startClip();

    audioFocusSimulator.playNotificationSound();

    expect(await advanceUntilSettled(outcome)).toBe(expectedOutcome);
  });
});
