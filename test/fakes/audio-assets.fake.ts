import type { AudioAsset } from '@/domain/catalog/catalog.types';
import type { AudioAssets } from '@/services/audio/audio.types';

export function getAssetUri({ audioFile }: AudioAsset): string {
  return `file:///bundle/${audioFile}`;
}

export class FakeAudioAssets implements AudioAssets {
  private readonly corruptFiles = new Set<string>();

  async resolveUri(asset: AudioAsset): Promise<string | null> {
    return this.corruptFiles.has(asset.audioFile) ? null : getAssetUri(asset);
  }

  setCorrupt({ audioFile }: AudioAsset, isCorrupt = true): void {
    if (isCorrupt) this.corruptFiles.add(audioFile);
    else this.corruptFiles.delete(audioFile);
  }
}
