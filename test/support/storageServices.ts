import initSqlJs from 'sql.js';
import { createStore } from 'zustand/vanilla';
import { migrateDatabase } from '../../src/database/migrations';
import type { Shot } from '../../src/domain/shot';
import type { LifecycleState } from '../../src/services/device';
import { createPermissionStore } from '../../src/state/permissions/createPermissionStore';
import { createShotStore, type ShotStore } from '../../src/state/shots/createShotStore';
import { createFakeDatabase } from '../fakes/database';
import { createFakeClock, createFakeSystem } from '../fakes/device';
import { createFakeFileStorage } from '../fakes/fileStorage';
import { createFakeMediaDecoder } from '../fakes/mediaDecoder';
import { createFakeMediaLibrary } from '../fakes/mediaLibrary';
import { createFakePermissions } from '../fakes/permissions';
import { insertShots, PHOTO_METADATA } from '../fakes/shots';
import { createFakeSubscriptionStore } from '../fakes/subscriptionStore';

export const BLINK_DETAILS = { trigger: 'blink', countdownSec: 3 } as const;

/** The fakes that the shot and entitlement stores need. None imports React Native. */
export async function createStorageServices() {
  const clock = createFakeClock();
  const database = createFakeDatabase(await initSqlJs());
  const fileStorage = createFakeFileStorage();
  await migrateDatabase(database.connection);
  return {
    camera: { videoFileExtension: 'mov' },
    clock,
    database,
    fileStorage,
    lifecycle: createStore<LifecycleState>(() => 'active'),
    mediaDecoder: createFakeMediaDecoder(fileStorage),
    mediaLibrary: createFakeMediaLibrary(),
    permissions: createFakePermissions(),
    subscriptionStore: createFakeSubscriptionStore(clock),
    system: createFakeSystem(),
  };
}

export type StorageServices = Awaited<ReturnType<typeof createStorageServices>>;

const { setImmediate: setRealImmediate } = globalThis;

/** Resolves once every promise chain that waits for no timer has run. */
export function flushPromises() {
  return new Promise((resolve) => setRealImmediate(resolve));
}

export async function returnToForeground({ lifecycle }: StorageServices) {
  lifecycle.setState('background');
  lifecycle.setState('active');
  await flushPromises();
}

export async function launchShotStore(services: StorageServices) {
  const permissions = await createPermissionStore(services);
  const database = services.database.connection;
  const store = await createShotStore({ services, database, permissions });
  await flushPromises();
  return store;
}

/** Saves a photo and waits for its export. */
export async function capturePhoto({ fileStorage }: StorageServices, store: ShotStore) {
  const result = await store.savePhoto(
    fileStorage.createTemporaryFile(PHOTO_METADATA),
    BLINK_DETAILS,
  );
  await flushPromises();
  return result;
}

/** Stores the rows, files and library assets of `shots`, as an earlier launch would have. */
export async function seedShots(services: StorageServices, shots: Shot[]) {
  const { database, fileStorage, mediaLibrary } = services;
  await insertShots(database.connection, shots);
  for (const shot of shots) {
    fileStorage.writeFile(shot.fileName, shot);
    if (shot.thumbnailFileName) fileStorage.writeFile(shot.thumbnailFileName, shot);
    if (shot.assetId) mediaLibrary.assets.set(shot.assetId, fileStorage.getUri(shot.fileName));
  }
}

export function failNextCall<Service extends object>(service: Service, methodName: keyof Service) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error('Injected failure'));
}

/** Delays the next call's result until the returned function is called. */
export function delayNextCall<Service extends object>(service: Service, methodName: keyof Service) {
  const method = service[methodName];
  let releaseResult = () => {};
  const released = new Promise<void>((resolve) => (releaseResult = resolve));
  jest.spyOn(service, methodName).mockImplementationOnce(async (...parameters) => {
    const result = await method(...parameters);
    await released;
    return result;
  });
  return releaseResult;
}
