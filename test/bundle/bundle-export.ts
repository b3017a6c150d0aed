import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const CHECKOUT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(CHECKOUT_DIRECTORY, 'dist');

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

type AssetMap = Record<string, { name: string; type: string }>;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.resolve(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

/** Replaces dist/ with the Hermes bundles, their source maps and their assets. */
export function exportBundles(): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformArgs, '--source-maps', '--dump-assetmap'], {
    cwd: CHECKOUT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // stdout lists every audio file.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function getBundlePath(platform: Platform): string {
  const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}

/** Returns the bundle's modules as paths from the checkout, such as `/app/App.tsx`. */
export function getSourcePaths(platform: Platform): string[] {
  return readJson<{ sources: string[] }>(`${getBundlePath(platform)}.map`).sources;
}

export function getExportedFontNames(): string[] {
  return Object.values(readJson<AssetMap>('assetmap.json'))
    .filter(({ type }) => type === 'ttf' || type === 'otf')
    .map(({ name }) => name);
}
