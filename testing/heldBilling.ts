import { BillingError } from '@/features/subscription/application/billing';

export const ACTIVE = { active: true, productId: 'yearly', expiresAt: null };
export const INACTIVE = { active: false, productId: null, expiresAt: null };

/** A store whose every answer waits for the test. `onCall` gets each call as it is made. */
export function createHeldBilling(onCall) {
  const hold = (method) => () =>
    new Promise((answer, reject) =>
      onCall({ method, answer, fail: (kind = 'unreachable') => reject(new BillingError(kind)) }),
    );
  return {
    getPlans: hold('getPlans'),
    purchase: hold('purchase'),
    restore: hold('restore'),
    getEntitlement: hold('getEntitlement'),
  };
}
