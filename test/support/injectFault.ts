import type { StorageServices } from './storageServices';

export const FAULT_TYPES = ['failure', 'process death before', 'process death after'] as const;

/**
 * Wraps every storage, decoder and library call, and injects a fault into the one at `callIndex`.
 * After process death no call through the wrappers settles. `services` itself keeps working.
 */
export function injectFault(
  services: StorageServices,
  faultType: (typeof FAULT_TYPES)[number],
  callIndex: number,
) {
  const callNames: string[] = [];
  let isTerminated = false;

  function terminateProcess() {
    isTerminated = true;
    return new Promise(() => {});
  }

  function wrapMethods<Service extends object>(service: Service, methodNames: string[]): Service {
    const wrapMethod =
      (methodName: string) =>
      async (...parameters: unknown[]) => {
        if (isTerminated) return terminateProcess();
        const isTarget = callNames.length === callIndex;
        callNames.push(methodName);
        if (!isTarget) return service[methodName](...parameters);

        if (faultType === 'failure') throw new Error(`Injected failure in ${methodName}`);
        if (faultType === 'process death after') void service[methodName](...parameters);
        return terminateProcess();
      };
    const wrappers = Object.fromEntries(methodNames.map((name) => [name, wrapMethod(name)]));
    return { ...service, ...wrappers };
  }

  const { database, fileStorage, mediaDecoder, mediaLibrary } = services;
  const faultyServices: StorageServices = {
    ...services,
    database: {
      ...database,
      connection: wrapMethods(database.connection, ['runAsync', 'getAllAsync']),
    },
    fileStorage: wrapMethods(fileStorage, [
      'moveFile',
      'deleteFile',
      'getFileSizeBytes',
      'deleteTemporaryFiles',
    ]),
    mediaDecoder: wrapMethods(mediaDecoder, ['readMetadata', 'createThumbnail']),
    mediaLibrary: wrapMethods(mediaLibrary, ['createAsset', 'findVisibleAssetIds', 'deleteAssets']),
  };
  return { faultyServices, callNames };
}
