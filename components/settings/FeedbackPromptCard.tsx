import { Button, InfoCard } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';
import { useStackNavigation } from '@/hooks/useStackNavigation';

/** Explains missing scores and links to Settings. */
export function FeedbackPromptCard() {
  const navigation = useStackNavigation();
  const message = useSettings().settings.feedbackEnabled
    ? 'Scores need the microphone and French recognition, and headphones when you speak along.'
    : 'Turn on pronunciation feedback to get scores. Your voice stays on your phone.';

  return (
    <InfoCard icon="mic" title="See which words need work" message={message}>
      <Button
        label="Open Settings"
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('Settings')}
      />
    </InfoCard>
  );
}
