import type { Services } from '@/services/services.types';
import { createSqlJsDriver, type SqlJsDriver } from '@/test/database/sql-js-driver';

import { FakeAudioAssets } from './audio-assets.fake';
import { FakeAudioEnvironment } from './audio-environment.fake';
import { FakeAudioPlayer } from './audio-player.fake';
import { FakeRecognizer } from './recognizer.fake';

export interface FakeServices extends Services {
  audioAssets: FakeAudioAssets;
  audioEnvironment: FakeAudioEnvironment;
  audioPlayer: FakeAudioPlayer;
  databaseDriver: SqlJsDriver;
  recognizer: FakeRecognizer;
}

/**
 * Returns services that run on timers. By default every asset is intact, headphones are connected,
 * recognition is ready and the learner repeats each line exactly.
 */
export function createFakeServices(): FakeServices {
  const audioPlayer = new FakeAudioPlayer();
  return {
    audioAssets: new FakeAudioAssets(),
    audioEnvironment: new FakeAudioEnvironment(),
    audioPlayer,
    databaseDriver: createSqlJsDriver(),
    recognizer: new FakeRecognizer(() => audioPlayer.latestLine?.text ?? ''),
  };
}
