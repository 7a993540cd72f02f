import { startTransition, useEffect, useEffectEvent, useState } from 'react';

import type { ReadonlyStore } from '@/src/audio/engine/readonlyStore';

/**
 * Like zustand's `useStore`, but renders in a transition. `useStore` renders within the task that
 * changed the store, which would delay the first voices of Play.
 */
export function useDeferredStore<State, Value>(
  store: ReadonlyStore<State>,
  selectValue: (state: State) => Value,
): Value {
  const [value, setValue] = useState(() => selectValue(store.getState()));
  const copyValue = useEffectEvent(() =>
    startTransition(() => setValue(selectValue(store.getState()))),
  );

  useEffect(() => {
    copyValue();
    return store.subscribe(() => copyValue());
  }, [store]);

  return value;
}
