import { useCallback } from 'react';

import type { HapticKind } from '@/src/services/services';

import { useApp } from './useApp';

/** Returns a function that plays a haptic unless the user has turned haptics off. */
export function useHaptics(): (kind: HapticKind) => void {
  const { services, settings } = useApp();
  return useCallback(
    (kind) => {
      if (settings.getState().isHapticsEnabled) {
        services.playHaptic(kind);
      }
    },
    [services, settings],
  );
}
