import { ProgressContent } from '@/components/progress/ProgressContent';
import { EmptyState, QueryView } from '@/components/ui';
import { useProgress } from '@/hooks/useScreenQueries';
import type { TabScreenProps } from '@/types/navigation.types';

export default function ProgressScreen({ navigation }: TabScreenProps) {
  const query = useProgress();
  return (
    <QueryView query={query} subject="your progress">
      {(progress) =>
        progress.hasCompletedSession ? (
          <ProgressContent progress={progress} />
        ) : (
          <EmptyState
            icon="stats-chart"
            title="Finish a session to see progress."
            message="Your streak, scores and practice minutes will appear here."
            actionLabel="Choose a scenario"
            onAction={() => navigation.navigate('Scenarios')}
          />
        )
      }
    </QueryView>
  );
}
