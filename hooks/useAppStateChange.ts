import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** `isActive` is false in the background, and on iOS also under a system overlay. */
export function useAppStateChange(onChange: (isActive: boolean) => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      handleChange(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
