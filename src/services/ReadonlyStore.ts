import type { StoreApi } from 'zustand';

/** A value that changes over time. Components read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
