import { View, type ViewProps } from 'react-native';

import tw from '@/lib/tw';

/** Shared with pressable rows, which look like cards. */
export const cardStyle = tw`rounded-card border border-border bg-card`;

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[cardStyle, tw`p-4`, style]} {...viewProps} />;
}
