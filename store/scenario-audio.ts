import { getScenario, getScenarioLines } from '@/domain/catalog/catalog';
import type { AudioAsset } from '@/domain/catalog/catalog.types';
import type { AudioAssets } from '@/services/audio/audio.types';
import { setScenarioDamaged } from '@/services/database/damaged-scenario.queries';

import type { AppRuntime } from './app-runtime';

export async function filterPlayable<Asset extends AudioAsset>(
  audioAssets: AudioAssets,
  assets: Asset[],
): Promise<Asset[]> {
  const uris = await Promise.all(assets.map((asset) => audioAssets.resolveUri(asset)));
  return assets.filter((_, index) => uris[index] !== null);
}

/** Checks a scenario's files, stores its "needs reinstall" mark and returns whether it is intact. */
export async function verifyScenarioAudio(
  { audioAssets, database, historyStore }: AppRuntime,
  scenarioId: string,
): Promise<boolean> {
  const assets = [...getScenarioLines(scenarioId), getScenario(scenarioId).wordTrack];
  const isIntact = (await filterPlayable(audioAssets, assets)).length === assets.length;
  // A mark that cannot be written is derived again when the scenario next opens.
  const hasChanged = await setScenarioDamaged(database, scenarioId, !isIntact).catch(() => false);
  if (hasChanged) historyStore.getState().invalidateQueries();
  return isIntact;
}
