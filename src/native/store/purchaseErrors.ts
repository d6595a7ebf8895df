import { ErrorCode } from 'expo-iap';
import type { PurchaseResult } from '../../services/subscriptionStore';

const PENDING_CODES = [ErrorCode.DeferredPayment, ErrorCode.Pending];
const UNREACHABLE_CODES = [
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.QueryProduct,
  ErrorCode.RemoteError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
];

export function hasErrorCode(error: unknown, codes: ErrorCode[]): boolean {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}

/** Rethrows `error` when it means that the store is unreachable. */
export function toFailedPurchaseResult(error: unknown): PurchaseResult {
  if (hasErrorCode(error, UNREACHABLE_CODES)) throw error;
  if (hasErrorCode(error, [ErrorCode.UserCancelled])) return { status: 'cancelled' };
  return { status: hasErrorCode(error, PENDING_CODES) ? 'pending' : 'refused' };
}
