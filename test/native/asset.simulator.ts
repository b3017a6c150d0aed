import type { AudioAsset } from '@/domain/catalog/catalog.types';

import { CACHE_URI, calculateMd5, storage } from './file-system.simulator';
import { phone } from './phone-state';

const CLIP_CONTENT = 'audio data';

/** The one audio file in the simulated release build. */
export const BUNDLED_CLIP: AudioAsset = {
  audioFile: 'cafe_order/line_01.mp3',
  audioByteCount: CLIP_CONTENT.length,
  audioMd5: calculateMd5(CLIP_CONTENT),
};

/** A file URI on iOS, and the name of a raw resource on Android. */
export function getBundledUri(): string {
  return phone.os === 'ios' ? 'file:///bundle/line_01.mp3' : 'assets_audio_cafe_order_line_01';
}

export function installBundledClip(): void {
  storage.files.set(getBundledUri(), CLIP_CONTENT);
}

class Asset {
  readonly uri: string;
  localUri: string | null = null;

  constructor({ uri }: { uri: string }) {
    this.uri = uri;
  }

  static fromModule() {
    return (sharedAsset ??= new Asset({ uri: getBundledUri() }));
  }

  async downloadAsync() {
    this.localUri ??= phone.os === 'ios' ? this.uri : copyResourceToCache(this.uri);
    return this;
  }
}

let sharedAsset: Asset | null = null;

function copyResourceToCache(resourceName: string): string {
  const content = storage.files.get(resourceName);
  if (content === undefined || storage.isFull) {
    throw new Error(`Cannot copy resource: resourceName=${resourceName}`);
  }
  const uri = `${CACHE_URI}/ExponentAsset-${BUNDLED_CLIP.audioMd5}.mp3`;
  storage.files.set(uri, content);
  return uri;
}

export function resetAssetRegistry(): void {
  sharedAsset = null;
}

export const assetModule = { Asset };
