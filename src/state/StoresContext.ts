import { createContext, useContext } from 'react';
import type { Stores } from './Stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores must be called inside a StoresContext provider');
  return stores;
}
