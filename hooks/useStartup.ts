import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_SOURCES } from '@/constants/fonts';
import { DatabaseVersionError } from '@/services/database/database';
import type { Services } from '@/services/services.types';
import { type AppRuntime, openRuntime } from '@/store/app-runtime';

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'error'; isNewerVersion: boolean; retry: () => void };

/** Loads the fonts and opens the database behind the splash screen. */
export function useStartup(services: Services): Startup {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    openRuntime(services).then(
      (runtime) => setStartup({ status: 'ready', runtime }),
      (error: unknown) =>
        setStartup({
          status: 'error',
          isNewerVersion: error instanceof DatabaseVersionError,
          retry: () => setRetryCount(retryCount + 1),
        }),
    );
  }, [services, retryCount]);

  const isSettled = (areFontsLoaded || fontError !== null) && startup.status !== 'loading';
  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  return isSettled ? startup : { status: 'loading' };
}
