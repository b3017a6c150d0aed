import type { HomophoneTable } from '@/domain/scoring/scoring.types';

export async function buildHomophoneTable(_userLineTexts: string[]): Promise<HomophoneTable> {
  return {};
}
