import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { WeeklyMinutes } from '@/domain/progress/progress.types';
import { formatCount, formatDate } from '@/utils/format';

import { ChartCard } from './ChartCard';

/** Leaves room above the tallest bar for its value. */
const HEADROOM_RATIO = 1.2;
/** BarChart reserves space for y-axis labels even when they are hidden. */
const HIDDEN_AXIS_WIDTH = 18;

interface MinutesChartProps {
  weeklyMinutes: WeeklyMinutes[];
}

export function MinutesChart({ weeklyMinutes }: MinutesChartProps) {
  const weeks = weeklyMinutes.map(({ weekStartDate, minutes }) => ({
    label: formatDate(weekStartDate),
    minutes,
  }));
  const maxMinutes = Math.max(1, ...weeks.map((week) => week.minutes));
  const description = weeks
    .map(({ label, minutes }) => `Week of ${label}: ${formatCount(minutes, 'minute')}.`)
    .join(' ');

  return (
    <ChartCard
      title="Minutes per week"
      subtitle={`Last ${weeks.length} weeks`}
      figure={String(weeks.at(-1)?.minutes ?? 0)}
      figureCaption="this week"
      chartHeight={150}
    >
      {(layout) => (
        <View style={{ marginLeft: -HIDDEN_AXIS_WIDTH }}>
          <BarChart
            {...layout}
            width={layout.width + HIDDEN_AXIS_WIDTH}
            accessibilityLabel={description}
            data={weeks}
            xKey="label"
            yKey="minutes"
            yDomain={[0, maxMinutes * HEADROOM_RATIO]}
            barWidthRatio={0.6}
            labelStrategy="show"
            showValuesOnTopOfBars
            showHorizontalGridLines={false}
            showYAxisLabels={false}
            renderBar={({ bar: { x, y, width, height, dataIndex } }) => (
              <Rect
                x={x}
                y={y}
                width={width}
                height={height}
                rx={Math.min(7, height / 2)}
                fill={dataIndex === weeks.length - 1 ? colors.primary : colors.selected}
              />
            )}
          />
        </View>
      )}
    </ChartCard>
  );
}
