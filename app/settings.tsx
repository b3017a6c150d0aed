import { useState } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/options/OptionRow';
import { PaceRows } from '@/components/options/PaceRows';
import { AboutCard } from '@/components/settings/AboutCard';
import { ClearHistoryDialog } from '@/components/settings/ClearHistoryDialog';
import { FeedbackSwitch } from '@/components/settings/FeedbackSwitch';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { Button, Screen, ScreenHeader, ScreenScrollView, SegmentedControl } from '@/components/ui';
import { MODE_LABELS } from '@/constants/labels';
import { useSettings } from '@/hooks/useSettings';
import tw from '@/lib/tw';

export default function SettingsScreen() {
  const { settings, updateSettings } = useSettings();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView contentContainerStyle={tw`gap-6`}>
        <SettingsSection title="Practice defaults">
          <OptionRow label="Mode">
            <SegmentedControl
              label="Mode"
              optionLabels={MODE_LABELS}
              value={settings.mode}
              onChange={(mode) => updateSettings({ mode })}
              style={tw`w-54`}
            />
          </OptionRow>
          <PaceRows options={settings} onChange={updateSettings} />
        </SettingsSection>
        <SettingsSection title="Microphone">
          <View style={tw`border-b border-border py-3`}>
            <FeedbackSwitch />
          </View>
        </SettingsSection>
        <AboutCard />
        <Button
          label="Clear all history"
          icon="trash-outline"
          variant="destructiveOutline"
          onPress={() => setIsConfirmingClear(true)}
        />
      </ScreenScrollView>
      {isConfirmingClear && <ClearHistoryDialog onClose={() => setIsConfirmingClear(false)} />}
    </Screen>
  );
}
