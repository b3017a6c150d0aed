import { ControlPanel } from '@/components/practice/ControlPanel';
import { ExitDialog } from '@/components/practice/ExitDialog';
import { PracticeHeader } from '@/components/practice/PracticeHeader';
import { TurnAnnouncement } from '@/components/practice/TurnAnnouncement';
import { TurnView } from '@/components/practice/TurnView';
import { KeepAwake } from '@/components/shell/KeepAwake';
import { Screen } from '@/components/ui';
import { PracticeContext, usePracticeState } from '@/contexts/PracticeContext';
import { getScenario } from '@/domain/catalog/catalog';
import type { PracticePlan } from '@/domain/practice/practice-plan';
import { isRunning } from '@/domain/practice/practice-selectors';
import { usePracticeExit } from '@/hooks/usePracticeExit';
import { usePracticeHaptics } from '@/hooks/usePracticeHaptics';
import { usePracticeSession } from '@/hooks/usePracticeSession';
import type { StackScreenProps } from '@/types/navigation.types';

function PracticeLayout({ plan }: { plan: PracticePlan }) {
  const { isConfirming, confirmExit, cancelExit } = usePracticeExit(plan.resume !== undefined);
  const turnId = usePracticeState((state) => state.turnId);
  const isSessionRunning = usePracticeState(isRunning);
  usePracticeHaptics();

  return (
    <Screen>
      <PracticeHeader title={getScenario(plan.scenarioId).title} />
      {/* A new key stops any clip that the learner played from the previous result. */}
      <TurnView key={turnId} />
      <ControlPanel />
      <TurnAnnouncement />
      {isSessionRunning && <KeepAwake />}
      {isConfirming && <ExitDialog onConfirm={confirmExit} onCancel={cancelExit} />}
    </Screen>
  );
}

export default function PracticeScreen({ route }: StackScreenProps<'Practice'>) {
  const controller = usePracticeSession(route.params);
  return (
    <PracticeContext value={controller}>
      <PracticeLayout plan={route.params} />
    </PracticeContext>
  );
}
