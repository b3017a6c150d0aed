import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const CACHE_FILE = path.resolve(__dirname, '../../.cache/espeak-ipa.json');

const execFileAsync = promisify(execFile);

/** Returns eSpeak NG's IPA for each of `words`. A whole dictionary takes minutes, so it is cached. */
export async function transcribeWords(words: string[]): Promise<Map<string, string>> {
  const ipaByWord = await readCache();
  const newWords = words.filter((word) => !ipaByWord.has(word));
  if (newWords.length > 0) {
    const batches = await Promise.all(splitIntoBatches(newWords).map(transcribeBatch));
    for (const [word, ipa] of batches.flat()) ipaByWord.set(word, ipa);
    await writeCache(ipaByWord);
  }
  return new Map(words.map((word) => [word, ipaByWord.get(word) ?? '']));
}

function splitIntoBatches(words: string[]): string[][] {
  const batchSize = Math.ceil(words.length / availableParallelism());
  return Array.from({ length: Math.ceil(words.length / batchSize) }, (_, index) =>
    words.slice(index * batchSize, (index + 1) * batchSize),
  );
}

async function transcribeBatch(words: string[]): Promise<[string, string][]> {
  // eSpeak NG reads each input line as its own utterance, so no liaison joins two words.
  const execution = execFileAsync('espeak-ng', ['-v', 'fr', '-q', '--ipa'], {
    maxBuffer: Infinity,
  });
  // If the process fails, `execution` rejects with a clearer error than the pipe's EPIPE.
  execution.child.stdin?.on('error', () => {}).end(`${words.join('\n')}\n`);
  const lines = (await execution).stdout.trimEnd().split('\n');
  if (lines.length !== words.length) {
    throw new Error(
      `espeak-ng must print one line per word: wordCount=${words.length}, lineCount=${lines.length}`,
    );
  }
  return words.map((word, index) => [word, lines[index]?.trim() ?? '']);
}

async function readCache(): Promise<Map<string, string>> {
  if (!existsSync(CACHE_FILE)) return new Map();
  return new Map(JSON.parse(await readFile(CACHE_FILE, 'utf8')) as [string, string][]);
}

async function writeCache(ipaByWord: Map<string, string>): Promise<void> {
  // The rename keeps an interrupted build from leaving a truncated cache.
  const temporaryFile = `${CACHE_FILE}.${process.pid}`;
  await mkdir(path.dirname(CACHE_FILE), { recursive: true });
  await writeFile(temporaryFile, JSON.stringify([...ipaByWord]));
  await rename(temporaryFile, CACHE_FILE);
}
