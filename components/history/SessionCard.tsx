import { View } from 'react-native';

import { ScenarioTile } from '@/components/scenarios/ScenarioTile';
import { cardStyle, Icon, ScoreRing, Touchable, Typography } from '@/components/ui';
import { MODE_LABELS, STATUS_STYLES } from '@/constants/labels';
import type { Session } from '@/domain/session/session.types';
import tw from '@/lib/tw';
import { formatSpeed, formatTime } from '@/utils/format';

interface SessionCardProps {
  session: Session;
  onPress: () => void;
  /** The screen reader's alternative to the swipe. */
  onDelete: () => void;
}

export function SessionCard({ session, onPress, onDelete }: SessionCardProps) {
  const { scenarioId, scenarioCategory, scenarioTitle, avgScore } = session;
  const status = STATUS_STYLES[session.status];
  const statusText = session.sessionType === 'retry' ? `${status.label} · retry` : status.label;
  const details = [
    formatTime(session.startedAt),
    MODE_LABELS[session.modeAtStart],
    formatSpeed(session.speedAtStart),
  ];
  const scoreText = avgScore === null ? 'no score' : `score ${avgScore}`;

  return (
    <Touchable
      aria-label={[scenarioTitle, ...details, statusText, scoreText].join(', ')}
      accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={onDelete}
      onPress={onPress}
      style={[cardStyle, tw`flex-row items-center gap-3 p-3`]}
    >
      <ScenarioTile scenarioId={scenarioId} category={scenarioCategory} size={44} />
      <View style={tw`flex-1`}>
        <Typography variant="phrase" isFrench>
          {scenarioTitle}
        </Typography>
        <Typography variant="caption" color="secondary">
          {details.join(' · ')}
        </Typography>
        <View style={tw`flex-row items-center gap-1`}>
          <Icon name={status.icon} size={13} color={status.color} />
          <Typography variant="tag" color={status.color} style={tw`shrink`}>
            {statusText}
          </Typography>
        </View>
      </View>
      {avgScore === null ? (
        <Typography variant="caption" color="secondary" maxFontSizeMultiplier={1}>
          No score
        </Typography>
      ) : (
        <ScoreRing score={avgScore} />
      )}
    </Touchable>
  );
}
