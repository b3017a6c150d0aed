import { ScrollView } from 'react-native';

import { FeedbackPromptCard } from '@/components/settings/FeedbackPromptCard';
import { InfoCard } from '@/components/ui';
import { WeakWordList } from '@/components/words/WeakWordList';
import type { SessionSummary } from '@/domain/session/session-summary';
import tw from '@/lib/tw';
import { formatCount, formatDuration } from '@/utils/format';

import { PaceCard } from './PaceCard';
import { StatTiles } from './StatTiles';
import { SummaryHeading } from './SummaryHeading';

interface SummaryProps {
  summary: SessionSummary;
}

function WordFeedback({ summary: { session, weakestWords } }: SummaryProps) {
  if (session.avgScore === null) return <FeedbackPromptCard />;
  if (weakestWords.length === 0) {
    return (
      <InfoCard icon="sparkles" title="No weak words" message="Every word came through clearly." />
    );
  }
  const { scenarioId } = session;
  return <WeakWordList words={weakestWords.map((word) => ({ ...word, scenarioId }))} />;
}

export function SummaryContent({ summary }: SummaryProps) {
  const { session, attemptedLineCount, totalLineCount, streak } = summary;
  return (
    <ScrollView contentContainerStyle={tw`gap-3 px-5 pb-2 pt-2.5`}>
      <SummaryHeading summary={summary} />
      <StatTiles
        stats={[
          { label: 'Duration', value: formatDuration(session.activeMs) },
          { label: 'Lines', value: `${attemptedLineCount} of ${totalLineCount}` },
          { label: 'Streak', value: formatCount(streak.dayCount, 'day') },
        ]}
      />
      <PaceCard summary={summary} />
      <WordFeedback summary={summary} />
    </ScrollView>
  );
}
