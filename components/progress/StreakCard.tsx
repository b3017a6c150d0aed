import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { Card, Icon, Typography } from '@/components/ui';
import { applyOpacity, FIXED_SHAPE_FONT_SCALE } from '@/constants/theme';
import type { Streak, WeekDay } from '@/domain/progress/progress.types';
import tw from '@/lib/tw';
import { formatDate } from '@/utils/format';

function getStreakHint({ dayCount, includesToday }: Streak): string {
  if (includesToday) return "You've practised today";
  return dayCount > 0 ? 'Finish a session today to keep it' : 'Finish a session to start one';
}

function WeekDayMarker({ localDate, hasCompletedSession, isToday }: WeekDay) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(localDate, 'EEEE')}: ${hasCompletedSession ? 'practised' : 'no session'}`}
      style={tw.style(
        'aspect-square w-[11.5%] items-center justify-center rounded-full border',
        hasCompletedSession || isToday ? 'border-streak' : 'border-foreground/15',
        hasCompletedSession && 'bg-streak',
      )}
    >
      <Typography
        variant="tag"
        color={hasCompletedSession ? 'background' : 'secondary'}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {formatDate(localDate, 'EEEEE')}
      </Typography>
    </View>
  );
}

interface StreakCardProps {
  streak: Streak;
  weekDays: WeekDay[];
}

export function StreakCard({ streak, weekDays }: StreakCardProps) {
  const hasStreak = streak.dayCount > 0;
  return (
    <Card style={tw`gap-3 overflow-hidden`}>
      <LinearGradient
        colors={[applyOpacity('streak', 0.14), applyOpacity('streak', 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={tw`absolute inset-0`}
      />
      <View style={tw`flex-row items-center gap-3`}>
        <Icon name={hasStreak ? 'flame' : 'flame-outline'} size={34} color="streak" />
        <View style={tw`flex-1`}>
          <Typography role="heading" variant="heading">
            {hasStreak ? `${streak.dayCount}-day streak` : 'No streak'}
          </Typography>
          <Typography variant="caption" color="secondary">
            {getStreakHint(streak)}
          </Typography>
        </View>
      </View>
      <View style={tw`flex-row justify-between`}>
        {weekDays.map((day) => (
          <WeekDayMarker key={day.localDate} {...day} />
        ))}
      </View>
    </Card>
  );
}
