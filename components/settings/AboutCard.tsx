import Constants from 'expo-constants';

import { InfoCard, Typography } from '@/components/ui';

export function AboutCard() {
  return (
    <InfoCard
      icon="shield-checkmark"
      title="About offline use"
      message="Every dialogue is stored in the app, and your phone does the listening. Your voice and your history never leave it."
    >
      <Typography variant="caption" color="secondary">
        Voices: SVOX Pico (Apache 2.0). Fonts: Nunito and Manrope (SIL Open Font License). Icons:
        Ionicons (MIT).
      </Typography>
      <Typography variant="caption" color="secondary">
        Réplique {Constants.expoConfig?.version}
      </Typography>
    </InfoCard>
  );
}
