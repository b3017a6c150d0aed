/** The build's inputs and outputs, relative to the project directory. */
export const PATHS = {
  contentDirectory: 'content',
  audioDirectory: 'assets/audio',
  audioModules: 'assets/audio-modules.ts',
  catalog: 'assets/catalog.json',
  homophones: 'assets/homophones.json',
  sourceHashes: 'scripts/content/source-hashes.json',
} as const;
