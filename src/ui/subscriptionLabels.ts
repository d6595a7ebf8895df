import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { Plan } from '../domain/entitlement';
import type { ToastContent } from './Toast';

export const PLAN_LABELS: Record<Plan, { name: string; period: string }> = {
  weekly: { name: 'Weekly', period: 'week' },
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

export const STORE_NOTICES = {
  restored: {
    glyph: BadgeCheck,
    title: 'Premium restored',
    message: 'Everything is unlocked.',
  },
  nothingToRestore: {
    glyph: Info,
    title: 'No purchases to restore',
    message: 'This store account has no active plan.',
  },
  unavailable: {
    glyph: CloudOff,
    title: 'Store unavailable, try again',
    message: 'Check your connection. The camera still works offline.',
  },
} satisfies Record<string, ToastContent>;

/** Returns the accessibility label of a control that Premium can lock. */
export function getLockableLabel(title: string, isLocked: boolean): string {
  return isLocked ? `${title}, Requires Premium` : title;
}
