import { SummaryContent } from '@/components/summary/SummaryContent';
import { Button, QueryView, Screen, ScreenFooter } from '@/components/ui';
import { planRetry } from '@/domain/practice/practice-plan';
import type { SessionSummary } from '@/domain/session/session-summary';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useSessionSummary } from '@/hooks/useScreenQueries';
import tw from '@/lib/tw';
import type { StackScreenProps } from '@/types/navigation.types';

export default function SessionSummaryScreen({
  route,
  navigation,
}: StackScreenProps<'SessionSummary'>) {
  const { sessionId, options } = route.params;
  const isCompact = useIsCompact();
  const query = useSessionSummary(sessionId);
  const summary = query.status === 'ready' ? query.data : null;
  const canRetry = summary !== null && summary.weakLineIds.length > 0;

  function retryWeakLines({ session, weakLineIds }: SessionSummary): void {
    navigation.replace('Practice', planRetry(session.scenarioId, weakLineIds, options));
  }

  return (
    <Screen tint="primary" tintOpacity={0.12}>
      <QueryView query={query} subject="your summary">
        {(data) => data && <SummaryContent summary={data} />}
      </QueryView>
      <ScreenFooter style={isCompact && canRetry && tw`flex-row-reverse`}>
        {canRetry && (
          <Button
            label="Retry weak lines"
            icon={isCompact ? undefined : 'refresh'}
            style={isCompact && tw`flex-1`}
            onPress={() => retryWeakLines(summary)}
          />
        )}
        <Button
          label="Done"
          variant={canRetry ? 'outline' : 'primary'}
          onPress={() => navigation.popTo('Tabs', { screen: 'Scenarios' })}
        />
      </ScreenFooter>
    </Screen>
  );
}
