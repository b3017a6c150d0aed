import { FlatList } from 'react-native';

import { Typography } from '@/components/ui';
import type { AttemptDetail, SessionDetail } from '@/domain/session/session-detail';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import tw from '@/lib/tw';

import { AttemptCard } from './AttemptCard';
import { SessionOverview } from './SessionOverview';

function renderItem({ item }: { item: AttemptDetail }) {
  return (
    <>
      {item.attemptNo === 1 && (
        <Typography role="heading" variant="overline" color="secondary" style={tw`py-2`}>
          Line {item.lineOrder}
        </Typography>
      )}
      <AttemptCard attempt={item} />
    </>
  );
}

interface AttemptListProps {
  detail: SessionDetail;
}

/**
 * Virtualized, because a looped line can have hundreds of attempts. FlatList shows the first rows
 * in one commit, where FlashList measures them over several.
 */
export function AttemptList({ detail: { session, attempts } }: AttemptListProps) {
  const bottomPadding = useBottomPadding();

  return (
    <FlatList
      initialNumToRender={4}
      data={attempts}
      renderItem={renderItem}
      keyExtractor={(attempt) => attempt.id}
      contentContainerStyle={[tw`px-5`, bottomPadding]}
      ListHeaderComponent={<SessionOverview session={session} attemptCount={attempts.length} />}
    />
  );
}
