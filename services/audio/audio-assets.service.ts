import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { AUDIO_MODULES } from '@/assets/audio-modules';
import type { AudioAsset } from '@/domain/catalog/catalog.types';

import type { AudioAssets } from './audio.types';

function isIntact(file: File, { audioByteCount, audioMd5 }: AudioAsset): boolean {
  return file.exists && file.size === audioByteCount && file.md5 === audioMd5;
}

/** Returns a file URI. Android bundles audio as raw resources, which this copies to the cache. */
async function extractFile(moduleId: number): Promise<string | null> {
  // The shared instance downloads only once, so it could not replace a copy that was evicted.
  const { name, type, hash, uri } = Asset.fromModule(moduleId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return localUri;
}

export function createAudioAssets(): AudioAssets {
  const verifiedUris = new Map<string, string>();
  const pendingRequests = new Map<string, Promise<string | null>>();

  async function findVerifiedUri(asset: AudioAsset): Promise<string | null> {
    const verifiedUri = verifiedUris.get(asset.audioFile);
    // Android can clear the cache while the app runs.
    if (verifiedUri && new File(verifiedUri).exists) return verifiedUri;

    const moduleId = AUDIO_MODULES[asset.audioFile];
    if (moduleId === undefined) return null;
    const uri = await extractFile(moduleId);
    if (uri === null || !isIntact(new File(uri), asset)) return null;

    verifiedUris.set(asset.audioFile, uri);
    return uri;
  }

  /** Concurrent calls share one request, so a file is never checked while it is being copied. */
  function resolveUri(asset: AudioAsset): Promise<string | null> {
    const pendingRequest = pendingRequests.get(asset.audioFile);
    if (pendingRequest) return pendingRequest;

    const request = findVerifiedUri(asset)
      .catch(() => null)
      .finally(() => pendingRequests.delete(asset.audioFile));
    pendingRequests.set(asset.audioFile, request);
    return request;
  }

  return { resolveUri };
}
