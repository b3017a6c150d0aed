import { IconButton, type IconName } from '@/components/ui';
import { NEXT_TEXT_VISIBILITY } from '@/domain/practice/word-display';
import type { TextVisibility } from '@/domain/settings/settings';
import { useSettings } from '@/hooks/useSettings';

const APPEARANCES: Record<TextVisibility, { label: string; icon: IconName }> = {
  full: { label: 'Text shown', icon: 'eye-outline' },
  partial: { label: 'Text partly hidden', icon: 'eye-off-outline' },
  hidden: { label: 'Text hidden', icon: 'eye-off' },
};

export function TextVisibilityButton() {
  const { settings, updateSettings } = useSettings();
  const { textVisibility } = settings;
  const { label, icon } = APPEARANCES[textVisibility];

  return (
    <IconButton
      aria-label={label}
      accessibilityHint="Changes how much of the line you see"
      icon={icon}
      variant={textVisibility === 'full' ? 'outline' : 'tinted'}
      onPress={() => updateSettings({ textVisibility: NEXT_TEXT_VISIBILITY[textVisibility] })}
    />
  );
}
