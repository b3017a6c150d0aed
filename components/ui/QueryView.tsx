import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Query } from '@/hooks/useDatabaseQuery';
import tw from '@/lib/tw';

import { Card } from './Card';
import { EmptyState } from './EmptyState';

const SKELETON_ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

function ListSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={tw`flex-1 gap-2.5 p-5`}>
      {SKELETON_ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[tw`flex-row items-center gap-3 p-3`, { opacity }]}>
          <View style={tw`h-13 w-13 rounded-xl bg-inset`} />
          <View style={tw`flex-1 gap-2.5`}>
            <View style={tw`h-3.5 w-3/5 rounded-full bg-border`} />
            <View style={tw`h-2.5 w-2/5 rounded-full bg-inset`} />
          </View>
        </Card>
      ))}
    </View>
  );
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  /** Completes "Couldn't load …". */
  subject: string;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of a query, or `children` with its data. */
export function QueryView<Data>({ query, subject, children }: QueryViewProps<Data>) {
  if (query.status === 'loading') return <ListSkeleton />;
  if (query.status === 'ready') return children(query.data);
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="weak"
      title={`Couldn't load ${subject}`}
      message="Nothing has been lost. Try again in a moment."
      actionLabel="Retry"
      onAction={query.retry}
    />
  );
}
