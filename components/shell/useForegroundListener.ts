import { useEffect, useEffectEvent } from 'react';

import { useServices } from './ServicesContext';

export function useForegroundListener(listener: (isForeground: boolean) => void): void {
  const { system } = useServices();
  const handleChange = useEffectEvent(listener);
  useEffect(
    () => system.subscribeToForeground((isForeground) => handleChange(isForeground)),
    [system],
  );
}
