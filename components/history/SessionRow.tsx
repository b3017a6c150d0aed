import { memo, useEffect, useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Touchable, Typography } from '@/components/ui';
import { FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import type { Session } from '@/domain/session/session.types';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import tw from '@/lib/tw';

import { SessionCard } from './SessionCard';

interface SessionRowProps {
  session: Session;
  onDelete: (session: Session) => void;
}

/** A session's card, which a swipe to the left moves aside to reveal Delete. */
export const SessionRow = memo(function SessionRow({ session, onDelete }: SessionRowProps) {
  const navigation = useStackNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isOpenRef = useRef(false);

  // FlashList reuses a row for other sessions.
  useEffect(() => {
    swipeableRef.current?.reset();
    isOpenRef.current = false;
  }, [session.id]);

  function handlePress(): void {
    if (!isOpenRef.current) navigation.navigate('SessionDetail', { sessionId: session.id });
  }

  function requestDelete(): void {
    swipeableRef.current?.close();
    onDelete(session);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isOpenRef.current = true)}
      onSwipeableClose={() => (isOpenRef.current = false)}
      containerStyle={tw`-mx-5 mb-2.5`}
      childrenContainerStyle={tw`mx-5 rounded-card bg-background`}
      renderRightActions={() => (
        <Touchable
          aria-label={`Delete ${session.scenarioTitle}`}
          onPress={requestDelete}
          style={tw`mr-5 w-21 items-center justify-center gap-0.5 rounded-card bg-destructive`}
        >
          <Icon name="trash" />
          <Typography variant="tag" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
            Delete
          </Typography>
        </Touchable>
      )}
    >
      <SessionCard session={session} onPress={handlePress} onDelete={requestDelete} />
    </Swipeable>
  );
});
