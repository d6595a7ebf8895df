import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import {
  applyTransaction,
  applyVerification,
  FREE_ENTITLEMENT,
  isPremiumAt,
  parseEntitlement,
} from './entitlement';

const NOW_MS = Date.parse('2027-01-09T10:00:00Z');
const MONTHLY = { productId: 'plus.monthly', expiresDate: '2027-02-09T10:00:00Z', revoked: false };
const YEARLY = { productId: 'plus.yearly', expiresDate: '2028-01-09T10:00:00Z', revoked: false };
const VERIFIED = applyVerification(FREE_ENTITLEMENT, [MONTHLY], NOW_MS);
const PURCHASED = applyTransaction(FREE_ENTITLEMENT, MONTHLY, NOW_MS);

describe('isPremiumAt', () => {
  test('trusts the entitlement until expiresAt plus 3 days', () => {
    const lapseTimeMs = Date.parse('2027-02-12T10:00:00Z');

    expect(isPremiumAt(VERIFIED, lapseTimeMs - 1)).toBe(true);
    expect(isPremiumAt(VERIFIED, lapseTimeMs)).toBe(false);
  });

  test('without an expiry date, assumes one 7 days after the verification', () => {
    const entitlement = { ...VERIFIED, expiresAt: null };
    const lapseTimeMs = NOW_MS + (7 + 3) * millisecondsInDay;

    expect(isPremiumAt(entitlement, lapseTimeMs - 1)).toBe(true);
    expect(isPremiumAt(entitlement, lapseTimeMs)).toBe(false);
  });

  test('is false with the clock set before lastVerifiedAt', () => {
    expect(isPremiumAt(VERIFIED, NOW_MS - millisecondsInHour)).toBe(false);
  });

  test('tolerates a small clock correction', () => {
    expect(isPremiumAt(VERIFIED, NOW_MS - millisecondsInMinute)).toBe(true);
  });
});

describe('applyTransaction', () => {
  test('grants the purchased plan', () => {
    expect(PURCHASED).toMatchObject({
      active: true,
      plan: 'monthly',
      expiresAt: MONTHLY.expiresDate,
    });
  });

  test('ends Premium at once for a revoked transaction', () => {
    expect(applyTransaction(PURCHASED, { ...MONTHLY, revoked: true }, NOW_MS).active).toBe(false);
  });

  test.each([
    ['the revocation of another plan', { ...YEARLY, revoked: true }],
    ['an unknown product', { ...YEARLY, productId: 'other' }],
    ['a transaction that expires earlier', { ...MONTHLY, expiresDate: '2027-01-10T10:00:00Z' }],
  ])('ignores %s', (_, record) => {
    expect(applyTransaction(VERIFIED, record, NOW_MS)).toEqual(VERIFIED);
  });

  test('grants nothing for a transaction past its grace period', () => {
    const record = { ...MONTHLY, expiresDate: '2026-12-01T10:00:00Z' };

    expect(applyTransaction(FREE_ENTITLEMENT, record, NOW_MS)).toEqual(FREE_ENTITLEMENT);
  });
});

describe('applyVerification', () => {
  test('selects the subscription that expires last', () => {
    expect(applyVerification(FREE_ENTITLEMENT, [MONTHLY, YEARLY], NOW_MS).plan).toBe('yearly');
  });

  test('ends Premium for an empty list, and keeps the plan', () => {
    expect(applyVerification(VERIFIED, [], NOW_MS)).toMatchObject({
      active: false,
      plan: 'monthly',
    });
  });

  test('ignores an empty list for 5 minutes after a purchase', () => {
    const deadlineMs = NOW_MS + 5 * millisecondsInMinute;

    expect(applyVerification(PURCHASED, [], deadlineMs - 1).active).toBe(true);
    expect(applyVerification(PURCHASED, [], deadlineMs).active).toBe(false);
  });

  test('ends Premium for a revoked subscription, even just after its purchase', () => {
    expect(applyVerification(PURCHASED, [{ ...MONTHLY, revoked: true }], NOW_MS).active).toBe(
      false,
    );
  });
});

describe('parseEntitlement', () => {
  test('keeps a valid row', () => {
    expect(parseEntitlement(JSON.parse(JSON.stringify(PURCHASED)))).toEqual(PURCHASED);
  });

  test('falls back to free for an invalid date', () => {
    expect(parseEntitlement({ ...VERIFIED, expiresAt: 'never' })).toEqual(FREE_ENTITLEMENT);
  });

  test('falls back to free for arbitrary JSON', () => {
    const property = fc.property(fc.jsonValue(), (stored) => {
      expect(parseEntitlement(stored)).toEqual(FREE_ENTITLEMENT);
    });

    fc.assert(property, { seed: 1 });
  });
});
