import { useState } from 'react';

import { ScenarioIntro } from '@/components/scenarios/ScenarioIntro';
import { StartSheet } from '@/components/scenarios/StartSheet';
import { Transcript } from '@/components/scenarios/Transcript';
import { KeepAwake } from '@/components/shell/KeepAwake';
import { Button, Screen, ScreenFooter, ScreenHeader } from '@/components/ui';
import { CATEGORY_STYLES } from '@/constants/labels';
import { getScenario, getScenarioLines } from '@/domain/catalog/catalog';
import type { PracticeOptions } from '@/domain/settings/settings';
import { useDialoguePlayer } from '@/hooks/useDialoguePlayer';
import tw from '@/lib/tw';
import type { StackScreenProps } from '@/types/navigation.types';

export default function ScenarioDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ScenarioDetail'>) {
  const scenario = getScenario(route.params.scenarioId);
  const lines = getScenarioLines(scenario.id);
  const { activeLineId, isPlayingAll, playAll, toggleLine, stopPlayback } =
    useDialoguePlayer(lines);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    stopPlayback();
    setIsSheetOpen(true);
  }

  function startPractice(options: PracticeOptions): void {
    setIsSheetOpen(false);
    navigation.navigate('Practice', { scenarioId: scenario.id, options });
  }

  return (
    <>
      <Screen tint={CATEGORY_STYLES[scenario.category].color} aria-hidden={isSheetOpen}>
        <ScreenHeader />
        <Transcript
          header={<ScenarioIntro scenario={scenario} />}
          lines={lines}
          narratorRole={scenario.narratorRole}
          activeLineId={activeLineId}
          followsActiveLine={isPlayingAll}
          onPressLine={toggleLine}
        />
        <ScreenFooter style={tw`flex-row`}>
          <Button
            label={isPlayingAll ? 'Stop' : 'Listen'}
            icon={isPlayingAll ? 'stop' : 'headset-outline'}
            variant="outline"
            onPress={isPlayingAll ? stopPlayback : playAll}
            style={tw`min-w-31`}
          />
          <Button label="Start" icon="play" onPress={openSheet} style={tw`flex-1`} />
        </ScreenFooter>
      </Screen>
      {isPlayingAll && <KeepAwake />}
      {isSheetOpen && <StartSheet onStart={startPractice} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
