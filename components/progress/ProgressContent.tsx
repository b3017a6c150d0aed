import { FeedbackPromptCard } from '@/components/settings/FeedbackPromptCard';
import { ScreenScrollView } from '@/components/ui';
import { WeakWordList } from '@/components/words/WeakWordList';
import { planRetry } from '@/domain/practice/practice-plan';
import type { Progress, RecentWeakWord } from '@/domain/progress/progress.types';
import { useSettings } from '@/hooks/useSettings';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { CategoryBests } from './CategoryBests';
import { MinutesChart } from './MinutesChart';
import { ScoreChart } from './ScoreChart';
import { StreakCard } from './StreakCard';

interface ProgressContentProps {
  progress: Progress;
}

export function ProgressContent({ progress }: ProgressContentProps) {
  const navigation = useStackNavigation();
  const { settings } = useSettings();
  const { streak, weekDays, dailyScores, weeklyMinutes, weakWords, categoryBests } = progress;
  const hasScores = dailyScores.some((day) => day.averageScore !== null);

  function practiseWord({ scenarioId, lineId }: RecentWeakWord): void {
    navigation.navigate('Practice', planRetry(scenarioId, [lineId], settings));
  }

  return (
    <ScreenScrollView>
      <StreakCard streak={streak} weekDays={weekDays} />
      <ScoreChart dailyScores={dailyScores} />
      {!hasScores && <FeedbackPromptCard />}
      <MinutesChart weeklyMinutes={weeklyMinutes} />
      {weakWords.length > 0 && <WeakWordList words={weakWords} onPractise={practiseWord} />}
      <CategoryBests categoryBests={categoryBests} />
    </ScreenScrollView>
  );
}
