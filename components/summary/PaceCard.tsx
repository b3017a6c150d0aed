import { useState } from 'react';

import { Button, InfoCard } from '@/components/ui';
import { suggestPace } from '@/domain/session/pace-suggestion';
import type { SessionSummary } from '@/domain/session/session-summary';
import { useSettings } from '@/hooks/useSettings';
import { formatDelay, formatSpeed } from '@/utils/format';

const SUGGESTION_LABELS = {
  delaySec: { title: 'Ready to answer sooner?', noun: 'delay', formatValue: formatDelay },
  speed: { title: 'Ready for faster French?', noun: 'speed', formatValue: formatSpeed },
};

interface PaceCardProps {
  summary: SessionSummary;
}

/** Offers a shorter delay or a higher speed after a strong session. */
export function PaceCard({ summary }: PaceCardProps) {
  const { settings, updateSettings } = useSettings();
  // Computed once, so that the card can confirm the change after it is applied.
  const [suggestion] = useState(() => suggestPace(summary, settings));
  if (!suggestion) return null;

  const { setting, value } = suggestion;
  const { title, noun, formatValue } = SUGGESTION_LABELS[setting];
  if (settings[setting] === value) {
    return (
      <InfoCard
        icon="checkmark-circle"
        title={`Your ${noun} is now ${formatValue(value)}`}
        message="You can change it back in Settings."
      />
    );
  }
  return (
    <InfoCard icon="speedometer" title={title} message="You kept up well at this pace.">
      <Button
        label={`Set ${noun} to ${formatValue(value)}`}
        variant="outline"
        size="small"
        onPress={() => updateSettings({ [setting]: value })}
      />
    </InfoCard>
  );
}
