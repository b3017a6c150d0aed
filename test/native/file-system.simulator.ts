import { createHash } from 'node:crypto';
import { posix } from 'node:path';

export const CACHE_URI = 'file:///cache';

/** The storage behind the simulated expo-file-system. */
export const storage = {
  /** File contents by URI. */
  files: new Map<string, string>(),
  directories: new Set<string>(),
  isFull: false,
  hashCount: 0,

  reset() {
    this.files.clear();
    this.directories = new Set([CACHE_URI]);
    this.isFull = false;
    this.hashCount = 0;
  },
};

export function calculateMd5(content: string): string {
  return createHash('md5').update(content).digest('hex');
}

class File {
  constructor(readonly uri: string) {}

  get name() {
    return posix.basename(this.uri);
  }

  get exists() {
    return storage.files.has(this.uri);
  }

  get size() {
    return storage.files.get(this.uri)?.length ?? 0;
  }

  get md5() {
    storage.hashCount += 1;
    const content = storage.files.get(this.uri);
    return content === undefined ? null : calculateMd5(content);
  }

  delete() {
    storage.files.delete(this.uri);
  }
}

class Directory {
  readonly uri: string;

  constructor(parent: { uri: string }, ...names: string[]) {
    this.uri = [parent.uri, ...names].join('/');
  }

  get exists() {
    return storage.directories.has(this.uri);
  }

  create() {
    if (this.exists || storage.isFull) throw new Error(`Cannot create directory: uri=${this.uri}`);
    storage.directories.add(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`Directory not found: uri=${this.uri}`);
    this.list().forEach((file) => file.delete());
    storage.directories.delete(this.uri);
  }

  list() {
    return [...storage.files.keys()]
      .filter((uri) => posix.dirname(uri) === this.uri)
      .map((uri) => new File(uri));
  }
}

export const fileSystemModule = {
  File,
  Directory,
  Paths: { cache: new Directory({ uri: CACHE_URI }) },
};
