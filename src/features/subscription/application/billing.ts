import type { Entitlement } from '../domain/ledger';

export interface Plan {
  productId: string;
  /** As the store writes it, in the buyer's currency. */
  price: string;
  period: 'month' | 'year';
}

export type BillingFailure = 'cancelled' | 'pending' | 'notAllowed' | 'unreachable';

export class BillingError extends Error {
  constructor(readonly kind: BillingFailure) {
    super(`Billing: ${kind}`);
  }
}

/** Every method rejects with a `BillingError`. Not knowing is `unreachable`, never inactive. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Buying what is already owned succeeds. */
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
}

export const failureKind = (error: unknown): BillingFailure =>
  error instanceof BillingError ? error.kind : 'unreachable';

const PATIENCE_MS = 10_000;

/** Gives up on an answer that takes too long, as `unreachable`. */
export function withinPatience<T>(answer: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('unreachable')), PATIENCE_MS);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
