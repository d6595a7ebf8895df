import { useStore } from 'zustand';
import { useStores } from '../StoresContext';

/** Stays true after Premium lapses. */
export function useHasSubscribed(): boolean {
  return useStore(useStores().entitlement.state, ({ entitlement }) => entitlement.plan !== null);
}
