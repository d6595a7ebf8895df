import { migrateDatabase } from '../database/migrations';
import type { Services } from '../services/Services';
import {
  createEntitlementStore,
  type EntitlementStore,
} from './entitlement/createEntitlementStore';
import { createFeedback, type Feedback } from './feedback/createFeedback';
import { createPermissionStore, type PermissionStore } from './permissions/createPermissionStore';
import { createSettingsStore, type SettingsStore } from './settings/createSettingsStore';
import { createShotStore, type ShotStore } from './shots/createShotStore';

/** The state that features share. It lives outside React, from launch to exit. */
export interface Stores {
  entitlement: EntitlementStore;
  feedback: Feedback;
  permissions: PermissionStore;
  settings: SettingsStore;
  shots: ShotStore;
  dispose: () => void;
}

/** Rejects when the database cannot be opened, migrated or read. Stored data is never reset. */
export async function createStores(services: Services): Promise<Stores> {
  const database = await services.database.open();
  await migrateDatabase(database);
  const settings = await createSettingsStore(database, services.system);
  const feedback = createFeedback(services, () => settings.state.getState().settings);

  const disposables: { dispose: () => void }[] = [];
  const dispose = (): void => disposables.forEach((store) => store.dispose());
  try {
    const permissions = await createPermissionStore(services);
    disposables.push(permissions);
    const entitlement = await createEntitlementStore({ services, database });
    disposables.push(entitlement);
    const shots = await createShotStore({ services, database, permissions });
    disposables.push(shots);
    return { entitlement, feedback, permissions, settings, shots, dispose };
  } catch (error) {
    dispose();
    throw error;
  }
}
