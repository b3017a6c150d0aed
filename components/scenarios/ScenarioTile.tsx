import { type IconName, IconTile } from '@/components/ui';
import { CATEGORY_STYLES } from '@/constants/labels';
import { findScenario } from '@/domain/catalog/catalog';
import type { Category } from '@/domain/catalog/catalog.types';

/** Returns the category's icon for a scenario that has left the catalogue. */
export function getScenarioIcon(scenarioId: string, category: Category): IconName {
  // The content build validates `icon` against the glyph map.
  return (findScenario(scenarioId)?.icon as IconName | undefined) ?? CATEGORY_STYLES[category].icon;
}

interface ScenarioTileProps {
  scenarioId: string;
  category: Category;
  size: number;
}

export function ScenarioTile({ scenarioId, category, size }: ScenarioTileProps) {
  const icon = getScenarioIcon(scenarioId, category);
  return <IconTile icon={icon} color={CATEGORY_STYLES[category].color} size={size} />;
}
