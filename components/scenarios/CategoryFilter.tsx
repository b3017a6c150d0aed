import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui';
import { CATEGORY_STYLES } from '@/constants/labels';
import { CATEGORIES, type Category } from '@/domain/catalog/catalog.types';
import tw from '@/lib/tw';

interface CategoryFilterProps {
  /** Null selects every category. */
  selectedCategory: Category | null;
  onSelect: (category: Category | null) => void;
}

export function CategoryFilter({ selectedCategory, onSelect }: CategoryFilterProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      style={tw`-mx-5`}
      contentContainerStyle={tw`gap-2 px-5`}
    >
      {[null, ...CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          label={category ? CATEGORY_STYLES[category].label : 'All'}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </ScrollView>
  );
}
