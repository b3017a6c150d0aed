import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);

interface ToolCall {
  command: string;
  /** Written to `inputPath` as headerless PCM. */
  samples?: Int16Array;
  outputExtension: string;
  getArguments(paths: { inputPath: string; outputPath: string }): string[];
}

/** Runs a command on temporary files and returns what it wrote to `outputPath`. */
export async function runTool({
  command,
  samples,
  outputExtension,
  getArguments,
}: ToolCall): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'replique-'));
  const inputPath = path.join(directory, 'input.raw');
  const outputPath = path.join(directory, `output.${outputExtension}`);
  try {
    if (samples) await writeFile(inputPath, samples);
    await execFileAsync(command, getArguments({ inputPath, outputPath }));
    return await readFile(outputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
