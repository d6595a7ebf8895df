import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import {
  createStorageServices,
  delayNextCall,
  failNextCall,
  flushPromises,
  returnToForeground,
  type StorageServices,
} from '../../../test/support/storageServices';
import { createEntitlementStore, type EntitlementStore } from './createEntitlementStore';

let services: StorageServices;
let appStore: StorageServices['subscriptionStore'];
let entitlement: EntitlementStore;

beforeEach(async () => {
  services = await createStorageServices();
  appStore = services.subscriptionStore;
  jest.useFakeTimers();
  await launchStore();
});

afterEach(() => {
  jest.useRealTimers();
});

async function launchStore() {
  entitlement?.dispose();
  entitlement = await createEntitlementStore({ services, database: services.database.connection });
  await flushPromises();
}

/** Buys the weekly plan one hour ago. */
async function startSubscription() {
  await entitlement.purchasePlan('weekly');
  await jest.advanceTimersByTimeAsync(millisecondsInHour);
}

const isPremium = () => entitlement.state.getState().isPremium;

describe('loadOffers', () => {
  test('lists each plan with the store’s price', async () => {
    expect(await entitlement.loadOffers()).toEqual([
      { plan: 'weekly', displayPrice: '$1.99' },
      { plan: 'monthly', displayPrice: '$4.99' },
      { plan: 'yearly', displayPrice: '$29.99' },
    ]);
  });

  test.each(['connect', 'fetchProducts'] as const)(
    'times out after 15 s in %s',
    async (methodName) => {
      delayNextCall(appStore, methodName);
      const onResult = jest.fn();
      void entitlement.loadOffers().then(onResult);

      await jest.advanceTimersByTimeAsync(14_999);
      expect(onResult).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect(onResult).toHaveBeenCalledWith('unavailable');
    },
  );
});

describe('purchasePlan', () => {
  test('grants Premium', async () => {
    expect(await entitlement.purchasePlan('monthly')).toBe('purchased');
    expect(isPremium()).toBe(true);
  });

  test('finishes the transaction', async () => {
    await startSubscription();

    expect([...appStore.finishedTransactionIds]).toEqual([appStore.subscription?.id]);
  });

  test('grants Premium but leaves the transaction unfinished while it cannot be stored', async () => {
    jest.spyOn(services.database.connection, 'runAsync').mockRejectedValue(new Error('Disk full'));

    await startSubscription();

    expect(isPremium()).toBe(true);
    expect(appStore.finishedTransactionIds.size).toBe(0);
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['refused', 'refused'],
    ['unreachable', 'unavailable'],
  ] as const)(
    'leaves the user free when the outcome is %s',
    async (storeOutcome, expectedOutcome) => {
      appStore.outcome = storeOutcome;

      expect(await entitlement.purchasePlan('monthly')).toBe(expectedOutcome);
      expect(isPremium()).toBe(false);
    },
  );

  test('applies no timeout to the payment sheet', async () => {
    const closeSheet = delayNextCall(appStore, 'requestPurchase');
    const purchase = entitlement.purchasePlan('monthly');

    await jest.advanceTimersByTimeAsync(60_000);
    closeSheet();

    expect(await purchase).toBe('purchased');
  });

  test('survives a relaunch while the entitlement query lags behind it', async () => {
    jest.spyOn(appStore, 'fetchEntitlements').mockResolvedValue([]);
    await entitlement.purchasePlan('monthly');
    await flushPromises();

    await launchStore();

    expect(isPremium()).toBe(true);
  });
});

describe('a transaction update', () => {
  test('is granted and finished without a purchase in progress', async () => {
    const { id } = appStore.grantSubscription('yearly');
    await flushPromises();

    expect(isPremium()).toBe(true);
    expect(appStore.finishedTransactionIds).toContain(id);
  });

  test('ends Premium at once when it is a revocation', async () => {
    await entitlement.purchasePlan('monthly');

    appStore.revokeSubscription();

    expect(isPremium()).toBe(false);
  });

  test('is not overwritten by an older verification', async () => {
    await startSubscription();
    const deliverStaleAnswer = delayNextCall(appStore, 'fetchEntitlements');
    await returnToForeground(services);
    appStore.revokeSubscription();
    await flushPromises();

    deliverStaleAnswer();
    await flushPromises();

    expect(isPremium()).toBe(false);
  });
});

describe('verification', () => {
  test('finds a subscription at launch', async () => {
    entitlement.dispose();
    appStore.grantSubscription('yearly');

    await launchStore();

    expect(isPremium()).toBe(true);
  });

  test.each(['unreachable', 'unresponsive'] as const)(
    'uses the cached entitlement when the store is %s',
    async (outcome) => {
      await startSubscription();
      appStore.outcome = outcome;

      await launchStore();
      await jest.advanceTimersByTimeAsync(15_000);

      expect(isPremium()).toBe(true);
    },
  );

  test('ends Premium on foreground when a reachable store has no subscription', async () => {
    await startSubscription();
    appStore.subscription = null;

    await returnToForeground(services);

    expect(isPremium()).toBe(false);
  });

  test('ignores an empty answer when the product query fails', async () => {
    await startSubscription();
    appStore.subscription = null;
    failNextCall(appStore, 'fetchProducts');

    await returnToForeground(services);

    expect(isPremium()).toBe(true);
  });
});

test('Premium lapses on time while the app stays open', async () => {
  await entitlement.purchasePlan('weekly');
  await flushPromises();
  services.clock.offsetMs = (7 + 3) * millisecondsInDay - millisecondsInHour;

  await jest.advanceTimersByTimeAsync(millisecondsInHour - 1);
  expect(isPremium()).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(isPremium()).toBe(false);
});

describe('restorePurchases', () => {
  test('restores the account’s subscription', async () => {
    appStore.subscription = {
      id: '1',
      productId: 'plus.yearly',
      expiresDate: null,
      revoked: false,
    };

    expect(await entitlement.restorePurchases()).toBe('restored');
  });

  test('reports an unreachable store', async () => {
    appStore.outcome = 'unreachable';

    expect(await entitlement.restorePurchases()).toBe('unavailable');
  });

  test('applies no timeout to the sign-in sheet', async () => {
    const closeSheet = delayNextCall(appStore, 'restorePurchases');
    const restore = entitlement.restorePurchases();

    await jest.advanceTimersByTimeAsync(60_000);
    closeSheet();

    expect(await restore).toBe('nothingToRestore');
  });
});
