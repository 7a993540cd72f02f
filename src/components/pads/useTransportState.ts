import { startTransition, useEffect, useState } from 'react';

import { useApp } from '@/src/hooks/useApp';
import type { TransportState } from '@/src/recording/transport/transport';

/** Renders in a transition. `useStore` would render at once, ahead of the first voices of Play. */
export function useTransportState(): TransportState {
  const { transport } = useApp();
  const [state, setState] = useState(transport.getState);

  useEffect(() => {
    const copyState = (): void => startTransition(() => setState(transport.getState()));
    copyState();
    return transport.subscribe(copyState);
  }, [transport]);

  return state;
}
