import catalogJson from '@/assets/catalog.json';

import type { Catalog, Line, Scenario } from './catalog.types';

// The content build validates the enumerations that a JSON import widens to `string`.
const catalog = catalogJson as unknown as Catalog;

const scenariosById = new Map(catalog.scenarios.map((scenario) => [scenario.id, scenario]));
const linesById = new Map(catalog.lines.map((line) => [line.id, line]));

export const SCENARIOS = catalog.scenarios;

/** For ids from history, which can name a scenario that has since been removed. */
export function findScenario(scenarioId: string): Scenario | undefined {
  return scenariosById.get(scenarioId);
}

export function getScenario(scenarioId: string): Scenario {
  const scenario = findScenario(scenarioId);
  if (!scenario) throw new Error(`Scenario not found: scenarioId=${scenarioId}`);
  return scenario;
}

export function findLine(lineId: string): Line | undefined {
  return linesById.get(lineId);
}

export function getScenarioLines(scenarioId: string): Line[] {
  return catalog.lines.filter((line) => line.scenarioId === scenarioId);
}
