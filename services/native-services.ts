import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

import { RepliqueDevice } from '@/modules/replique-device';

import { createAudioAssets } from './audio/audio-assets.service';
import { audioEnvironment } from './audio/audio-environment.service';
import { createAudioPlayer } from './audio/audio-player.service';
import { createAudioSession } from './audio/audio-session.service';
import { expoSqliteDriver } from './database/expo-sqlite-driver';
import { createRecognizer } from './recognizer/recognizer.service';
import type { Services } from './services.types';

/** Android declares the exclusion in its manifest; iOS can only set it at run time. */
function excludeDatabaseFromBackup(): void {
  if (Platform.OS !== 'ios') return;
  RepliqueDevice.excludeFromBackup(defaultDatabaseDirectory).catch((error: unknown) => {
    console.warn(`Backup exclusion failed: directoryPath=${defaultDatabaseDirectory}`, error);
  });
}

export function createNativeServices(): Services {
  excludeDatabaseFromBackup();
  const audioSession = createAudioSession();
  return {
    audioAssets: createAudioAssets(),
    audioEnvironment,
    audioPlayer: createAudioPlayer(audioSession),
    databaseDriver: expoSqliteDriver,
    recognizer: createRecognizer(audioSession),
  };
}
