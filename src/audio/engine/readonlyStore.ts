import type { StoreApi } from 'zustand/vanilla';

/** The part of a store that zustand's `useStore` needs. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
