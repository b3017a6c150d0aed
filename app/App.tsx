import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/shell/ErrorBoundary';
import { Toast } from '@/components/shell/Toast';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { useStartup } from '@/hooks/useStartup';
import tw from '@/lib/tw';
import type { Services } from '@/services/services.types';

import DatabaseErrorScreen from './database-error';
import Navigation from './navigation';

interface AppProps {
  services: Services;
}

function AppContent({ services }: AppProps) {
  const startup = useStartup(services);

  if (startup.status === 'loading') return null;
  if (startup.status === 'error') {
    return <DatabaseErrorScreen isNewerVersion={startup.isNewerVersion} onRetry={startup.retry} />;
  }
  return (
    <RuntimeContext value={startup.runtime}>
      <ErrorBoundary>
        <Navigation />
      </ErrorBoundary>
      <Toast />
    </RuntimeContext>
  );
}

export default function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-background`}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <AppContent services={services} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
