import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { CATEGORIES, type Category } from '@/domain/catalog/catalog.types';

import { PATHS } from './paths';
import { scenarioSchema, type ScenarioContent } from './scenario-schema';

// Ids become audio file names, and Android drops any other character from a resource name.
const SCENARIO_ID_PATTERN = /^[a-z][a-z0-9_]*$/;

export interface ScenarioFile extends ScenarioContent {
  /** Relative to the project directory. */
  filePath: string;
  id: string;
  category: Category;
}

/** Returns the content files in catalogue order, or throws one error that lists every fault. */
export function readScenarioFiles(projectDirectory: string): ScenarioFile[] {
  const files: ScenarioFile[] = [];
  const errorMessages: string[] = [];

  for (const filePath of listFilePaths(projectDirectory)) {
    try {
      const json = readFileSync(path.join(projectDirectory, filePath), 'utf8');
      const file = parseScenarioFile(filePath, json);
      assertUnique(file, files);
      files.push(file);
    } catch (error) {
      errorMessages.push(...listCauses(error).map((cause) => `${filePath}: ${cause}`));
    }
  }
  if (errorMessages.length > 0) throw new Error(errorMessages.join('\n'));

  return CATEGORIES.flatMap((category) =>
    files.filter((file) => file.category === category).sort((a, b) => a.order - b.order),
  );
}

function listFilePaths(projectDirectory: string): string[] {
  const contentDirectory = path.join(projectDirectory, PATHS.contentDirectory);
  return readdirSync(contentDirectory, { recursive: true, encoding: 'utf8' })
    .filter((entry) => entry.endsWith('.json'))
    .map((entry) => path.join(PATHS.contentDirectory, entry))
    .sort();
}

function parseScenarioFile(filePath: string, json: string): ScenarioFile {
  const { dir: directory, name: id } = path.parse(path.relative(PATHS.contentDirectory, filePath));
  const category = CATEGORIES.find((candidate) => candidate === directory);
  if (!category) throw new Error(`directory must be one of ${CATEGORIES.join(', ')}`);
  if (!SCENARIO_ID_PATTERN.test(id)) throw new Error(`file name must match ${SCENARIO_ID_PATTERN}`);
  return { filePath, id, category, ...scenarioSchema.parse(JSON.parse(json)) };
}

function assertUnique({ id, category, order }: ScenarioFile, otherFiles: ScenarioFile[]): void {
  for (const other of otherFiles) {
    if (other.id === id) throw new Error(`id "${id}" is also used by ${other.filePath}`);
    if (other.category === category && other.order === order) {
      throw new Error(`order ${order} is also used by ${other.filePath}`);
    }
  }
}

function listCauses(error: unknown): string[] {
  return error instanceof z.ZodError ? error.issues.map(formatIssue) : [(error as Error).message];
}

/** Formats the path `['lines', 2, 'text']` as "line 3: text". */
function formatIssue({ path: issuePath, message }: z.core.$ZodIssue): string {
  const [, lineIndex, ...lineFields] = issuePath;
  const segments =
    typeof lineIndex === 'number' ? [`line ${lineIndex + 1}`, ...lineFields] : issuePath;
  return [...segments, message].join(': ');
}
