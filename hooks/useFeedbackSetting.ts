import { openSettings } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { RecognizerReadiness } from '@/services/recognizer/recognizer.types';

import { useAppStateChange } from './useAppStateChange';
import { useSettings } from './useSettings';
import { useShowToast } from './useShowToast';

/** With only French missing, the switch stays on so that scoring starts once it is installed. */
const REFUSING_STATES: RecognizerReadiness[] = [
  'permissionNeeded',
  'permissionBlocked',
  'unsupported',
  'checkFailed',
];

export interface FeedbackSetting {
  isOn: boolean;
  /** Null while there is nothing to report: feedback is off by choice, or a check is pending. */
  readiness: RecognizerReadiness | null;
  setIsOn: (isOn: boolean) => void;
  /** Performs the step that `readiness` calls for. */
  resolveReadiness: () => void;
}

export function useFeedbackSetting(): FeedbackSetting {
  const { recognizer } = useRuntime();
  const { settings, updateSettings } = useSettings();
  const showToast = useShowToast();
  const [readiness, setReadiness] = useState<RecognizerReadiness | null>(null);
  const [request, setRequest] = useState<'idle' | 'pending' | 'refused'>('idle');
  const isCancelledRef = useRef(false);

  useEffect(() => {
    void recognizer.getReadiness().then(setReadiness);
  }, [recognizer]);

  useAppStateChange((isActive) => {
    if (!isActive) return;
    // Access that was granted in system settings completes the refused request.
    void recognizer.getReadiness().then(request === 'refused' ? completeRequest : setReadiness);
  });

  function completeRequest(currentReadiness: RecognizerReadiness): void {
    const isRefused = REFUSING_STATES.includes(currentReadiness);
    setReadiness(currentReadiness);
    setRequest(isRefused ? 'refused' : 'idle');
    updateSettings({ feedbackEnabled: !isRefused });
  }

  async function enableFeedback(): Promise<void> {
    isCancelledRef.current = false;
    setRequest('pending');
    if ((await recognizer.getReadiness()) !== 'unsupported') {
      // The readiness check below reports a failed request as a missing permission.
      await recognizer.requestPermission().catch(() => undefined);
    }
    const currentReadiness = await recognizer.getReadiness();
    if (!isCancelledRef.current) completeRequest(currentReadiness);
  }

  function disableFeedback(): void {
    isCancelledRef.current = true;
    setRequest('idle');
    updateSettings({ feedbackEnabled: false });
  }

  function performNextStep(): Promise<void> {
    if (readiness === 'permissionNeeded' || readiness === 'checkFailed') return enableFeedback();
    if (readiness === 'languageInstallable') return installLanguage();
    return openSettings();
  }

  async function installLanguage(): Promise<void> {
    showToast('Asking your phone to download French…');
    await recognizer.installLanguage();
    setReadiness(await recognizer.getReadiness());
  }

  const hasReport = request === 'refused' || (request === 'idle' && settings.feedbackEnabled);
  return {
    isOn: settings.feedbackEnabled || request === 'pending',
    readiness: hasReport ? readiness : null,
    setIsOn: (isOn) => (isOn ? void enableFeedback() : disableFeedback()),
    resolveReadiness: () =>
      void performNextStep().catch(() =>
        showToast("Your phone couldn't do that. Try again later."),
      ),
  };
}
