import { EmptyState, Screen } from '@/components/ui';

interface DatabaseErrorScreenProps {
  isNewerVersion: boolean;
  onRetry: () => void;
}

export default function DatabaseErrorScreen({ isNewerVersion, onRetry }: DatabaseErrorScreenProps) {
  const advice = isNewerVersion
    ? 'It was saved by a newer version of Réplique. Update the app to open it.'
    : 'Check that your phone has some free space, then try again.';

  return (
    <Screen>
      <EmptyState
        icon="server-outline"
        iconColor="weak"
        title="Couldn't open your history"
        message={`${advice} Nothing has been deleted.`}
        actionLabel="Retry"
        onAction={onRetry}
      />
    </Screen>
  );
}
