import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip, Typography } from '@/components/ui';
import tw from '@/lib/tw';

import { PREVIEW_CHOICES, PREVIEW_OPTION_NAMES, previewStore } from './preview-store';

export function PreviewPanel() {
  const options = useStore(previewStore);
  return (
    <ScrollView contentContainerStyle={tw`grow justify-center gap-2.5 py-4`}>
      <Typography variant="heading">Preview controls</Typography>
      <Typography variant="caption" color="secondary">
        The microphone is simulated. Each control is also a URL parameter, such as
        ?recognizer=accurate. Choosing a history replaces the stored one.
      </Typography>
      {PREVIEW_OPTION_NAMES.map((name) => (
        <View key={name} role="radiogroup" aria-label={name}>
          <Typography variant="tag" color="primary">
            {name}
          </Typography>
          <View style={tw`flex-row flex-wrap gap-x-1.5`}>
            {PREVIEW_CHOICES[name].map((choice) => (
              <Chip
                key={choice}
                label={choice}
                isSelected={choice === options[name]}
                onPress={() => previewStore.setState({ [name]: choice })}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}
