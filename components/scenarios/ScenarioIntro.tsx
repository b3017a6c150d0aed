import { View } from 'react-native';

import { Banner, Tag, Typography } from '@/components/ui';
import { CATEGORY_STYLES } from '@/constants/labels';
import { getScenarioLines } from '@/domain/catalog/catalog';
import type { Scenario } from '@/domain/catalog/catalog.types';
import { estimateSessionMinutes } from '@/domain/practice/turn-timing';
import { useIsAudioIntact } from '@/hooks/useIsAudioIntact';
import { useBestScore } from '@/hooks/useScreenQueries';
import { useSettings } from '@/hooks/useSettings';
import tw from '@/lib/tw';

import { ScenarioHeading } from './ScenarioHeading';

interface ScenarioIntroProps {
  scenario: Scenario;
}

export function ScenarioIntro({ scenario }: ScenarioIntroProps) {
  const { id, category, title, situation, level, lineCount, narratorRole } = scenario;
  const { settings } = useSettings();
  const bestScore = useBestScore(id);
  const isAudioIntact = useIsAudioIntact(id);

  return (
    <View style={tw`gap-3`}>
      <ScenarioHeading scenarioId={id} category={category} title={title} />
      <Typography variant="detail" color="secondary">
        {situation}
      </Typography>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Tag label={level} color={CATEGORY_STYLES[category].color} />
        <Tag label={`${lineCount} lines`} />
        <Tag label={`${estimateSessionMinutes(getScenarioLines(id), settings)} min`} />
        {bestScore !== null && <Tag label={`Best ${bestScore}`} color="primary" />}
      </View>
      {!isAudioIntact && (
        <Banner
          icon="warning"
          message="Some audio can't be read and will be skipped. Free some space first. If that doesn't help, reinstall Réplique; this deletes your history."
        />
      )}
      <View style={tw`mt-2 flex-row justify-between gap-3`}>
        <Typography variant="overline" color="secondary" style={tw`shrink`} isFrench>
          {narratorRole}
        </Typography>
        <Typography variant="overline" color="primary">
          You
        </Typography>
      </View>
    </View>
  );
}
