import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { Card, Typography } from '@/components/ui';
import { colors, fontFamilies } from '@/constants/theme';
import tw from '@/lib/tw';

const CHART_THEME: CartesianChartTheme = {
  background: 'transparent',
  plotBackground: 'transparent',
  grid: colors.border,
  axis: colors.border,
  text: colors.foreground,
  mutedText: colors.secondary,
  typography: { fontFamily: fontFamilies.body, axisLabelSize: 11 },
};

interface ChartLayout {
  width: number;
  height: number;
  theme: CartesianChartTheme;
}

interface ChartCardProps {
  title: string;
  subtitle: string;
  figure: string;
  figureCaption: string;
  chartHeight: number;
  children: (layout: ChartLayout) => ReactNode;
}

export function ChartCard({
  title,
  subtitle,
  figure,
  figureCaption,
  chartHeight,
  children,
}: ChartCardProps) {
  const [width, setWidth] = useState(0);
  return (
    <Card style={tw`px-1 pb-1`}>
      <View style={tw`flex-row items-end gap-3 px-3`}>
        <View style={tw`flex-1`}>
          <Typography role="heading" variant="subheading">
            {title}
          </Typography>
          <Typography variant="caption" color="secondary">
            {subtitle}
          </Typography>
        </View>
        <View accessible style={tw`-mt-1 items-end`}>
          <Typography variant="headline">{figure}</Typography>
          <Typography variant="caption" color="secondary">
            {figureCaption}
          </Typography>
        </View>
      </View>
      <View
        testID="chart-container"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: chartHeight }}
      >
        {width > 0 && children({ width, height: chartHeight, theme: CHART_THEME })}
      </View>
    </Card>
  );
}
