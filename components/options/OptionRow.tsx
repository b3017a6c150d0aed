import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui';
import tw from '@/lib/tw';

interface OptionRowProps {
  label: string;
  hint?: string;
  children: ReactNode;
}

/** A label beside its control; with large text the control wraps below. */
export function OptionRow({ label, hint, children }: OptionRowProps) {
  return (
    <View
      style={tw`flex-row flex-wrap items-center justify-between gap-2 border-b border-border py-2`}
    >
      <View style={tw`max-w-full`}>
        <Typography>{label}</Typography>
        {hint && (
          <Typography variant="caption" color="secondary">
            {hint}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}
