import { SessionList } from '@/components/history/SessionList';
import { EmptyState, QueryView } from '@/components/ui';
import { useSessionHistory } from '@/hooks/useSessionHistory';
import type { TabScreenProps } from '@/types/navigation.types';

export default function HistoryScreen({ navigation }: TabScreenProps) {
  const { query, loadNextPage } = useSessionHistory();
  return (
    <QueryView query={query} subject="your history">
      {(sessions) =>
        sessions.length > 0 ? (
          <SessionList sessions={sessions} onEndReached={loadNextPage} />
        ) : (
          <EmptyState
            icon="time"
            title="No sessions yet"
            message="Each session you practise is kept here, word by word."
            actionLabel="Choose a scenario"
            onAction={() => navigation.navigate('Scenarios')}
          />
        )
      }
    </QueryView>
  );
}
