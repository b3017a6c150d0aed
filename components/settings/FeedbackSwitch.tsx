import { View } from 'react-native';

import { Button, Toggle, Typography } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeedbackSetting } from '@/hooks/useFeedbackSetting';
import tw from '@/lib/tw';
import type { RecognizerReadiness } from '@/services/recognizer/recognizer.types';

const LABEL = 'Pronunciation feedback';

interface Advice {
  message: string;
  actionLabel?: string;
}

type AdviceTable = Record<Exclude<RecognizerReadiness, 'ready'>, Advice>;

const SETTINGS_ADVICE: AdviceTable = {
  permissionNeeded: { message: 'Feedback needs the microphone.', actionLabel: 'Allow microphone' },
  permissionBlocked: {
    message: "Microphone access is off for Réplique. Allow it in your phone's settings.",
    actionLabel: 'Open system settings',
  },
  languageInstallable: {
    message:
      'To give scores, your phone must download French recognition once. After that it works offline.',
    actionLabel: 'Install French',
  },
  dictationNeeded: {
    message:
      'To give scores, your iPhone needs French Dictation. In its Settings, open General, then Keyboard; add French and turn on Dictation.',
  },
  checkFailed: {
    message: "Your phone's speech recognition didn't respond.",
    actionLabel: 'Try again',
  },
  unsupported: {
    message:
      "This phone can't recognise French offline, so practice runs without scores. Everything else works.",
  },
};

const ENABLE_LATER: Advice = {
  message: "The microphone wasn't allowed. You can enable feedback later from Settings.",
};

const ONBOARDING_ADVICE: AdviceTable = {
  ...SETTINGS_ADVICE,
  permissionNeeded: ENABLE_LATER,
  permissionBlocked: ENABLE_LATER,
};

interface FeedbackSwitchProps {
  isOnboarding?: boolean;
}

/** The feedback switch with the recognizer's readiness and the step that fixes it. */
export function FeedbackSwitch({ isOnboarding = false }: FeedbackSwitchProps) {
  const { isOn, readiness, setIsOn, resolveReadiness } = useFeedbackSetting();
  const isReady = readiness === 'ready';
  const adviceTable = isOnboarding ? ONBOARDING_ADVICE : SETTINGS_ADVICE;
  const advice = readiness && !isReady ? adviceTable[readiness] : null;
  useAnnouncement(advice?.message ?? null);

  return (
    <View style={tw`gap-2.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <Typography variant={isOnboarding ? 'label' : 'body'} maxFontSizeMultiplier={1.7}>
            {LABEL}
          </Typography>
          <Typography variant="caption" color={isReady ? 'primary' : 'secondary'}>
            {isReady
              ? 'French recognition is ready on this phone'
              : 'See which words need work. Uses the mic.'}
          </Typography>
        </View>
        <Toggle label={LABEL} isOn={isOn} onChange={setIsOn} />
      </View>
      {advice && (
        <Typography role="alert" variant="detail" color="weak">
          {advice.message}
        </Typography>
      )}
      {advice?.actionLabel && (
        <Button
          label={advice.actionLabel}
          variant="outline"
          size="small"
          onPress={resolveReadiness}
        />
      )}
    </View>
  );
}
