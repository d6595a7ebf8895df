import { useEffect, useState } from 'react';
import type { Services } from '../services/Services';
import { createStores, type Stores } from './Stores';

type LoadResult =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; stores: Stores };

export function useStoresLoader(services: Services): { result: LoadResult; retryLoad: () => void } {
  const [result, setResult] = useState<LoadResult>({ status: 'loading' });

  useEffect(() => {
    if (result.status === 'loaded') return result.stores.dispose;
    if (result.status === 'failed') return;

    let isCancelled = false;
    createStores(services).then(
      (stores) => (isCancelled ? stores.dispose() : setResult({ status: 'loaded', stores })),
      (error: unknown) => {
        services.system.logError('createStores', error);
        setResult({ status: 'failed' });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [services, result]);

  return { result, retryLoad: () => setResult({ status: 'loading' }) };
}
