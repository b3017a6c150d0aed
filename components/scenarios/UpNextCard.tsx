import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { Button, Icon, Typography } from '@/components/ui';
import { CATEGORY_STYLES } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { getScenarioLines } from '@/domain/catalog/catalog';
import { planUpNext } from '@/domain/practice/practice-plan';
import { estimateSessionMinutes } from '@/domain/practice/turn-timing';
import type { UpNext } from '@/domain/progress/progress.types';
import type { Settings } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useSettings';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import tw from '@/lib/tw';

import { getScenarioIcon } from './ScenarioTile';

const LABELS: Record<UpNext['kind'], { heading: string; action: string }> = {
  resume: { heading: 'Carry on', action: 'Resume' },
  review: { heading: 'Time to review', action: 'Review' },
  new: { heading: 'Up next', action: 'Practise' },
};

function describeOffer(upNext: UpNext, settings: Settings): string {
  const { id, level, lineCount } = upNext.scenario;
  if (upNext.kind === 'resume')
    return `${level} · from line ${upNext.nextLineOrder} of ${lineCount}`;
  const minutes = estimateSessionMinutes(getScenarioLines(id), settings);
  return `${level} · ${lineCount} lines · about ${minutes} min`;
}

interface UpNextCardProps {
  upNext: UpNext;
}

export function UpNextCard({ upNext }: UpNextCardProps) {
  const navigation = useStackNavigation();
  const { settings } = useSettings();
  const { id, title, category } = upNext.scenario;
  const { heading, action } = LABELS[upNext.kind];

  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={tw`overflow-hidden rounded-hero p-5`}
    >
      <View style={tw`absolute -bottom-5 -right-3 opacity-15`}>
        <Icon name={getScenarioIcon(id, category)} size={140} />
      </View>
      <Typography variant="overline">
        {heading} · {CATEGORY_STYLES[category].label}
      </Typography>
      <Typography role="heading" variant="headline" style={tw`mt-1`} isFrench>
        {title}
      </Typography>
      <Typography variant="detail">{describeOffer(upNext, settings)}</Typography>
      <Button
        label={action}
        icon="play"
        variant="hero"
        size="small"
        onPress={() => navigation.navigate('Practice', planUpNext(upNext, settings))}
        style={tw`mt-3.5 self-start px-8`}
      />
    </LinearGradient>
  );
}
