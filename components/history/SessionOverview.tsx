import { View } from 'react-native';

import { ScenarioHeading } from '@/components/scenarios/ScenarioHeading';
import { StatTiles } from '@/components/summary/StatTiles';
import { Tag } from '@/components/ui';
import { STATUS_STYLES } from '@/constants/labels';
import type { Session } from '@/domain/session/session.types';
import tw from '@/lib/tw';
import { formatDuration, formatRelativeDate, formatTime } from '@/utils/format';

interface SessionOverviewProps {
  session: Session;
  attemptCount: number;
}

export function SessionOverview({ session, attemptCount }: SessionOverviewProps) {
  const { scenarioId, scenarioCategory, scenarioTitle, localDate, startedAt } = session;
  const status = STATUS_STYLES[session.status];

  return (
    <View style={tw`gap-3 py-2`}>
      <ScenarioHeading scenarioId={scenarioId} category={scenarioCategory} title={scenarioTitle} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Tag label={status.label} color={status.color} />
        <Tag label={`${formatRelativeDate(localDate, new Date())}, ${formatTime(startedAt)}`} />
        {session.sessionType === 'retry' && <Tag label="Retry" />}
      </View>
      <StatTiles
        stats={[
          { label: 'Average', value: String(session.avgScore ?? '–') },
          { label: 'Duration', value: formatDuration(session.activeMs) },
          { label: 'Attempts', value: String(attemptCount) },
        ]}
      />
    </View>
  );
}
