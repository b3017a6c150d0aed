import { getScenario, getScenarioLines } from '@/domain/catalog/catalog';

/** The shortest scenario. It opens with a narrator line, followed by a user line. */
export const SCENARIO = getScenario('cafe_order');
export const LINES = getScenarioLines(SCENARIO.id);
export const FIRST_LINE = LINES[0]!;
