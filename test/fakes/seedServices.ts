import { writeDocument } from '../../src/database/documentRepository';
import { migrateDatabase } from '../../src/database/migrations';
import type { Plan } from '../../src/domain/entitlement';
import type { Gesture } from '../../src/domain/gestures';
import type { Settings } from '../../src/domain/settings';
import type { BindingOptions } from '../../src/domain/triggerBindings';
import type { PermissionName, PermissionStatus } from '../../src/services/permissions';
import type { FakeServices } from './createFakeServices';

/** The phone's state before launch. Onboarding is done unless `settings` says otherwise. */
export interface Seed {
  settings?: Partial<Settings>;
  bindings?: Partial<Record<Gesture, Partial<BindingOptions>>>;
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  /** The store account's subscription. */
  plan?: Plan;
}

export async function seedServices(
  services: Pick<FakeServices, 'database' | 'permissions' | 'subscriptionStore'>,
  { settings, bindings = {}, permissions, plan }: Seed,
): Promise<void> {
  const { connection } = services.database;
  await migrateDatabase(connection);
  await writeDocument(connection, 'settings', { onboardingDone: true, ...settings });
  await writeDocument(connection, 'bindings', bindings);
  Object.assign(services.permissions.statuses, permissions);
  if (plan) services.subscriptionStore.grantSubscription(plan);
}
