import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { verifyScenarioAudio } from '@/store/scenario-audio';

/** Checks the scenario's audio files. Returns true until the check finds a fault. */
export function useIsAudioIntact(scenarioId: string): boolean {
  const runtime = useRuntime();
  const [isIntact, setIsIntact] = useState(true);
  useEffect(() => {
    void verifyScenarioAudio(runtime, scenarioId).then(setIsIntact);
  }, [runtime, scenarioId]);
  return isIntact;
}
