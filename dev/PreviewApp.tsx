import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import App from '@/app/App';
import { colors } from '@/constants/theme';
import tw from '@/lib/tw';
import type { Services } from '@/services/services.types';

import { getPlayedLine, previewAudioAssets, previewAudioPlayer } from './preview-audio';
import { previewDatabaseDriver, replaceHistory } from './preview-database';
import { previewAudioEnvironment } from './preview-environment';
import { type PreviewOptions, previewStore } from './preview-store';
import { createScriptedRecognizer } from './scripted-recognizer';

const services: Services = {
  audioAssets: previewAudioAssets,
  audioEnvironment: previewAudioEnvironment,
  audioPlayer: previewAudioPlayer,
  databaseDriver: previewDatabaseDriver,
  recognizer: createScriptedRecognizer(getPlayedLine),
};

/** The app with the preview's services. Selecting a sample history stores it and relaunches. */
export function PreviewApp() {
  const history = useStore(previewStore, (state) => state.history);
  const [storedHistory, setStoredHistory] = useState<PreviewOptions['history']>('none');

  useEffect(() => {
    if (history !== storedHistory)
      void replaceHistory(history).then(() => setStoredHistory(history));
  }, [history, storedHistory]);

  if (history !== storedHistory) {
    return (
      <ActivityIndicator
        aria-label="Storing sample history"
        color={colors.primary}
        style={tw`flex-1`}
      />
    );
  }
  return <App services={services} />;
}
