import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';

import { colors } from '@/constants/theme';
import type { DailyScore } from '@/domain/progress/progress.types';
import { formatCount, formatDate } from '@/utils/format';

import { ChartCard } from './ChartCard';

const AXIS_STEP = 20;
const MAX_AXIS_START = 60;

type ChartPoint = {
  label: string;
  score: number | null;
  todayScore: number | null;
  unscoredMarker: number | null;
};

const SERIES: LineChartSeries<ChartPoint>[] = [
  {
    yKey: 'score',
    color: colors.primary,
    strokeWidth: 2,
    area: true,
    areaFill: { fromOpacity: 0.28, toOpacity: 0 },
    dot: { radius: 2.5, fill: colors.primary, stroke: colors.primary, strokeWidth: 1 },
  },
  { yKey: 'todayScore', dot: { radius: 5, fill: colors.primary, stroke: colors.primary } },
  {
    yKey: 'unscoredMarker',
    strokeOpacity: 0,
    dot: { radius: 3.5, fill: colors.card, stroke: colors.primary, strokeWidth: 1.5 },
  },
];

function describeChart(dailyScores: DailyScore[], scores: number[]): string {
  const practiceDays = formatCount(dailyScores.filter((day) => day.hasPractice).length, 'day');
  const today = dailyScores.at(-1);
  return [
    `Practice on ${practiceDays} of the last ${dailyScores.length}.`,
    scores.length > 0 && `Averages from ${Math.min(...scores)} to ${Math.max(...scores)}.`,
    today?.hasPractice && `Today: ${today.averageScore ?? 'practised without a score'}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface ScoreChartProps {
  dailyScores: DailyScore[];
}

export function ScoreChart({ dailyScores }: ScoreChartProps) {
  const scores = dailyScores.flatMap((day) => day.averageScore ?? []);
  // The axis starts below the lowest score, so that a marker on it is not read as a score.
  const stepBelowScores = AXIS_STEP * Math.floor((Math.min(...scores) - 1) / AXIS_STEP);
  const axisStart = scores.length > 0 ? Math.max(0, Math.min(MAX_AXIS_START, stepBelowScores)) : 0;
  const todayIndex = dailyScores.length - 1;
  const points = dailyScores.map(({ localDate, averageScore, hasPractice }, index): ChartPoint => ({
    label: index === todayIndex ? 'Today' : formatDate(localDate),
    score: averageScore,
    todayScore: index === todayIndex ? averageScore : null,
    unscoredMarker: hasPractice && averageScore === null ? axisStart : null,
  }));
  const hasUnscoredDay = points.some((point) => point.unscoredMarker !== null);

  return (
    <ChartCard
      title="Daily average score"
      subtitle={hasUnscoredDay ? 'Last 30 days · rings have no score' : 'Last 30 days'}
      figure={String(scores.at(-1) ?? '–')}
      figureCaption="latest"
      chartHeight={170}
    >
      {(layout) => (
        <LineChart
          {...layout}
          accessibilityLabel={describeChart(dailyScores, scores)}
          data={points}
          xKey="label"
          series={SERIES}
          yDomain={[axisStart, 100]}
          connectNulls
          legend={false}
          labelStrategy="skip"
          labelMinGap={40}
          showHorizontalGridLines
        />
      )}
    </ChartCard>
  );
}
