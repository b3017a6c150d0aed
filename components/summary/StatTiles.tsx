import { View } from 'react-native';

import { Card, Typography } from '@/components/ui';
import tw from '@/lib/tw';

interface StatTilesProps {
  stats: { label: string; value: string }[];
}

export function StatTiles({ stats }: StatTilesProps) {
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      {stats.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={tw`min-w-[28%] grow items-center px-1.5 py-3`}
        >
          <Typography variant="heading">{value}</Typography>
          <Typography variant="caption" color="secondary">
            {label}
          </Typography>
        </Card>
      ))}
    </View>
  );
}
