import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '@/components/ui';
import { CATEGORY_STYLES } from '@/constants/labels';
import { SCENARIOS } from '@/domain/catalog/catalog';
import { CATEGORIES, type Category, type Scenario } from '@/domain/catalog/catalog.types';
import type { ScenarioOverview } from '@/domain/progress/progress.types';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import tw from '@/lib/tw';

import { CategoryFilter } from './CategoryFilter';
import { ScenarioRow } from './ScenarioRow';
import { UpNextCard } from './UpNextCard';

/** A category heading or a scenario. */
type ListItem = Category | Scenario;

function filterScenarios(category: Category): Scenario[] {
  return SCENARIOS.filter((scenario) => scenario.category === category);
}

interface ScenarioListProps {
  overview: ScenarioOverview;
}

export function ScenarioList({ overview }: ScenarioListProps) {
  const { statsByScenarioId, damagedScenarioIds, upNext } = overview;
  const bottomPadding = useBottomPadding();
  const [selectedCategory, setSelectedCategory] = useState<Category | null>(null);
  const categories = selectedCategory ? [selectedCategory] : CATEGORIES;
  const items = categories.flatMap((category): ListItem[] => [
    category,
    ...filterScenarios(category),
  ]);

  function renderItem({ item }: { item: ListItem }) {
    if (typeof item === 'string') {
      const scenarios = filterScenarios(item);
      const practisedCount = scenarios.filter(({ id }) => statsByScenarioId[id]).length;
      const detail = `${practisedCount} of ${scenarios.length} practised`;
      return <SectionTitle title={CATEGORY_STYLES[item].label} detail={detail} />;
    }
    const isDamaged = damagedScenarioIds.includes(item.id);
    return <ScenarioRow scenario={item} stats={statsByScenarioId[item.id]} isDamaged={isDamaged} />;
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      // A filter change must not move the list to follow a row that stays in it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[tw`px-5`, bottomPadding]}
      ListHeaderComponent={
        <View style={tw`gap-3 pb-1.5 pt-4`}>
          {upNext && <UpNextCard upNext={upNext} />}
          <CategoryFilter selectedCategory={selectedCategory} onSelect={setSelectedCategory} />
        </View>
      }
    />
  );
}
