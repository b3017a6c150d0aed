import { useState } from 'react';

import { AttemptList } from '@/components/history/AttemptList';
import { DeleteSessionDialog } from '@/components/history/DeleteSessionDialog';
import { IconButton, QueryView, Screen, ScreenHeader } from '@/components/ui';
import { CATEGORY_STYLES } from '@/constants/labels';
import { useSessionDetail } from '@/hooks/useScreenQueries';
import type { StackScreenProps } from '@/types/navigation.types';

export default function SessionDetailScreen({
  route,
  navigation,
}: StackScreenProps<'SessionDetail'>) {
  const query = useSessionDetail(route.params.sessionId);
  const session = query.status === 'ready' ? query.data?.session : undefined;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen tint={session && CATEGORY_STYLES[session.scenarioCategory].color}>
      <ScreenHeader title="Session">
        {session && (
          <IconButton
            aria-label="Delete"
            icon="trash-outline"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ScreenHeader>
      <QueryView query={query} subject="this session">
        {(detail) => detail && <AttemptList detail={detail} />}
      </QueryView>
      {session && isConfirming && (
        <DeleteSessionDialog
          session={session}
          onClose={() => setIsConfirming(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
