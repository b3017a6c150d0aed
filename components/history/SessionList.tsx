import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { Typography } from '@/components/ui';
import type { Session } from '@/domain/session/session.types';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import tw from '@/lib/tw';
import { formatRelativeDate } from '@/utils/format';

import { DeleteSessionDialog } from './DeleteSessionDialog';
import { SessionRow } from './SessionRow';

interface SessionListProps {
  sessions: Session[];
  onEndReached: () => void;
}

export function SessionList({ sessions, onEndReached }: SessionListProps) {
  const bottomPadding = useBottomPadding();
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);

  function renderItem({ item, index }: { item: Session; index: number }) {
    const isFirstOfDay = item.localDate !== sessions[index - 1]?.localDate;
    return (
      <>
        {isFirstOfDay && (
          <Typography role="heading" variant="overline" color="secondary" style={tw`py-2`}>
            {formatRelativeDate(item.localDate, new Date(), 'EEEE d MMMM')}
          </Typography>
        )}
        <SessionRow session={item} onDelete={setSessionToDelete} />
      </>
    );
  }

  return (
    <>
      <FlashList
        data={sessions}
        renderItem={renderItem}
        keyExtractor={(session) => session.id}
        onEndReached={onEndReached}
        onEndReachedThreshold={1.5}
        // By default, a session added at the top would stay above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[tw`px-5 pt-2`, bottomPadding]}
      />
      {sessionToDelete && (
        <DeleteSessionDialog session={sessionToDelete} onClose={() => setSessionToDelete(null)} />
      )}
    </>
  );
}
