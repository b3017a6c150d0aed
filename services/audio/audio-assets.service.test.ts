import {
  ANDROID_14,
  BUNDLED_CLIP,
  getBundledUri,
  installBundledClip,
  IOS_18,
  setUpPhone,
  storage,
} from '@/test/native';

import { createAudioAssets } from './audio-assets.service';
import type { AudioAssets } from './audio.types';

let assets: AudioAssets;

beforeEach(() => {
  assets = createAudioAssets();
});

describe.each([IOS_18, ANDROID_14])('audio assets on $os', (model) => {
  beforeEach(() => {
    setUpPhone(model);
    installBundledClip();
  });

  it('resolves an intact clip to a file URI', async () => {
    expect(await assets.resolveUri(BUNDLED_CLIP)).toMatch(/^file:\/\//);
  });

  it('returns null for a clip that is not in the require map', async () => {
    expect(await assets.resolveUri({ ...BUNDLED_CLIP, audioFile: 'unknown.mp3' })).toBeNull();
  });

  it('returns null for a missing file', async () => {
    storage.files.delete(getBundledUri());

    expect(await assets.resolveUri(BUNDLED_CLIP)).toBeNull();
  });

  it.each([
    ['size', 'x'],
    ['content', 'x'.repeat(BUNDLED_CLIP.audioByteCount)],
  ])('returns null for a file with the wrong %s', async (_property, content) => {
    storage.files.set(getBundledUri(), content);

    expect(await assets.resolveUri(BUNDLED_CLIP)).toBeNull();
  });

  it('hashes a clip once across repeated calls', async () => {
    await assets.resolveUri(BUNDLED_CLIP);
    await assets.resolveUri(BUNDLED_CLIP);

    expect(storage.hashCount).toBe(1);
  });

  it('hashes a clip once across concurrent calls', async () => {
    await Promise.all([assets.resolveUri(BUNDLED_CLIP), assets.resolveUri(BUNDLED_CLIP)]);

    expect(storage.hashCount).toBe(1);
  });
});

describe('audio assets in the Android cache', () => {
  beforeEach(() => {
    setUpPhone(ANDROID_14);
    installBundledClip();
  });

  it('restores a copy that the system evicted', async () => {
    const uri = (await assets.resolveUri(BUNDLED_CLIP))!;
    storage.files.delete(uri);

    await assets.resolveUri(BUNDLED_CLIP);

    expect(storage.files.has(uri)).toBe(true);
  });

  it('retries after a failed copy', async () => {
    storage.isFull = true;
    await assets.resolveUri(BUNDLED_CLIP);
    storage.isFull = false;

    expect(await assets.resolveUri(BUNDLED_CLIP)).not.toBeNull();
  });
});
