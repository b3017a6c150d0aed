import type { AudioAssets, AudioEnvironment, AudioPlayer } from './audio/audio.types';
import type { DatabaseDriver } from './database/database.types';
import type { Recognizer } from './recognizer/recognizer.types';

/** The I/O that an entry point hands to `<App>`. */
export interface Services {
  audioAssets: AudioAssets;
  audioEnvironment: AudioEnvironment;
  audioPlayer: AudioPlayer;
  databaseDriver: DatabaseDriver;
  recognizer: Recognizer;
}
