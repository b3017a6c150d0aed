import { Directory, Paths } from 'expo-file-system';
import type { RecordingOptions } from 'expo-speech-recognition';

const RECORDINGS_DIRECTORY_NAME = 'recordings';
/** On Android the library buffers raw audio in the cache root, and a killed app leaves it there. */
const BUFFER_FILE_PATTERN = /^temp_.+\.pcm$/;

function deleteRecordingsDirectory(): void {
  const directory = new Directory(Paths.cache, RECORDINGS_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** Deletes the previous recording. When storage fails, the capture runs without a recording. */
export function prepareRecording(): RecordingOptions {
  try {
    deleteRecordingsDirectory();
    const directory = new Directory(Paths.cache, RECORDINGS_DIRECTORY_NAME);
    // The library creates `outputDirectory` on iOS only.
    directory.create();
    return { persist: true, outputDirectory: directory.uri };
  } catch (error) {
    console.warn('Recording directory preparation failed', error);
    return { persist: false };
  }
}

export function deleteRecordingFiles(): void {
  try {
    deleteRecordingsDirectory();
    for (const entry of Paths.cache.list()) {
      if (BUFFER_FILE_PATTERN.test(entry.name)) entry.delete();
    }
  } catch (error) {
    console.warn('Recording deletion failed', error);
  }
}
