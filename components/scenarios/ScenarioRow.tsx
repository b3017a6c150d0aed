import { memo } from 'react';
import { View } from 'react-native';

import { cardStyle, Icon, ScoreRing, Tag, Touchable, Typography } from '@/components/ui';
import { CATEGORY_STYLES } from '@/constants/labels';
import type { Scenario } from '@/domain/catalog/catalog.types';
import type { ScenarioStats } from '@/domain/progress/progress.types';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import tw from '@/lib/tw';
import { formatRelativeDate } from '@/utils/format';

import { ScenarioTile } from './ScenarioTile';

interface ScenarioRowProps {
  scenario: Scenario;
  stats: ScenarioStats | undefined;
  isDamaged: boolean;
}

export const ScenarioRow = memo(function ScenarioRow({
  scenario,
  stats,
  isDamaged,
}: ScenarioRowProps) {
  const navigation = useStackNavigation();
  const { id, title, level, category, lineCount } = scenario;
  const bestScore = stats?.bestScore ?? null;
  const lastPractised = stats
    ? formatRelativeDate(stats.lastPractisedDate, new Date())
    : 'Not started';
  const labelParts = [
    title,
    level,
    `${lineCount} lines`,
    lastPractised,
    bestScore !== null && `best score ${bestScore}`,
    isDamaged && 'needs reinstall',
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ScenarioDetail', { scenarioId: id })}
      style={[cardStyle, tw`mb-2.5 flex-row items-center gap-3 p-3`]}
    >
      <ScenarioTile scenarioId={id} category={category} size={52} />
      <View style={tw`flex-1 gap-1`}>
        <Typography variant="phrase" isFrench>
          {title}
        </Typography>
        <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          <Tag label={level} color={CATEGORY_STYLES[category].color} />
          <Typography variant="caption" color="secondary">
            {lineCount} lines · {lastPractised}
          </Typography>
          {isDamaged && <Tag label="needs reinstall" color="weak" />}
        </View>
      </View>
      {bestScore === null ? (
        <Icon name="chevron-forward" color="secondary" />
      ) : (
        <ScoreRing score={bestScore} />
      )}
    </Touchable>
  );
});
