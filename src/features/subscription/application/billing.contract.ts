import { BillingError } from './billing';

/**
 * What every `Billing` must do. `open` resolves to `{ billing, store }` on a store account that
 * owns nothing. `store` plays the store's side:
 *
 * - `answerPurchasesWith('cancel' | 'pending')`
 * - `approvePending()`, `expire()`, `refund()`
 * - `setReachable(reachable)`
 * - `relaunch()` and `reinstall()`, which resolve to the new `Billing`
 */
export function describeBilling(name, open) {
  describe(`${name}, as a Billing`, () => {
    let billing, store, productId;
    const failureOf = (call) =>
      call.then(
        () => 'no failure',
        (error) => (error instanceof BillingError ? error.kind : error),
      );
    const isActive = async (asked = billing) => (await asked.getEntitlement()).active;

    beforeEach(async () => {
      ({ billing, store } = await open());
      [{ productId }] = await billing.getPlans();
    });

    test('offers plans with their own ids, a price as text, and a period', async () => {
      const plans = await billing.getPlans();
      expect(new Set(plans.map((plan) => plan.productId)).size).toBe(plans.length);
      for (const { price, period } of plans) {
        expect(price).toMatch(/\p{Nd}/u);
        expect(['month', 'year']).toContain(period);
      }
    });

    test('finds nothing before a purchase', async () => {
      expect(await isActive()).toBe(false);
      expect(await billing.restore()).toBeNull();
    });

    test('a purchase is active at once, for a check, and after a relaunch', async () => {
      const bought = await billing.purchase(productId);
      expect(bought).toMatchObject({ active: true, productId });
      expect(bought.expiresAt === null || Date.parse(bought.expiresAt) > 0).toBe(true);
      expect(await billing.getEntitlement()).toEqual(bought);
      expect(await (await store.relaunch()).getEntitlement()).toEqual(bought);
    });

    test('buying what is already owned succeeds', async () => {
      const bought = await billing.purchase(productId);
      expect(await billing.purchase(productId)).toEqual(bought);
    });

    test('Restore finds the purchase after a reinstall, and later checks agree', async () => {
      await billing.purchase(productId);
      const reinstalled = await store.reinstall();
      expect(await reinstalled.restore()).toMatchObject({ active: true, productId });
      expect(await isActive(reinstalled)).toBe(true);
    });

    test('a product that the store does not sell is not allowed', async () => {
      expect(await failureOf(billing.purchase('no.such.plan'))).toBe('notAllowed');
      expect(await isActive()).toBe(false);
    });

    test('a cancelled purchase grants nothing', async () => {
      await store.answerPurchasesWith('cancel');
      expect(await failureOf(billing.purchase(productId))).toBe('cancelled');
      expect(await isActive()).toBe(false);
    });

    test('a pending purchase grants nothing until it is approved, also across a relaunch', async () => {
      await store.answerPurchasesWith('pending');
      expect(await failureOf(billing.purchase(productId))).toBe('pending');
      expect(await isActive()).toBe(false);
      expect(await billing.restore()).toBeNull();
      const relaunched = await store.relaunch();
      await store.approvePending();
      expect(await isActive(relaunched)).toBe(true);
    });

    test.each(['expire', 'refund'])('after %s nothing is active until bought anew', async (end) => {
      await billing.purchase(productId);
      await store[end]();
      expect(await isActive()).toBe(false);
      expect(await billing.restore()).toBeNull();
      expect((await billing.purchase(productId)).active).toBe(true);
    });

    test('a store out of reach is unreachable, never "no subscription"', async () => {
      await billing.purchase(productId);
      await store.setReachable(false);
      for (const method of ['getPlans', 'purchase', 'restore', 'getEntitlement']) {
        expect([method, await failureOf(billing[method](productId))]).toEqual([
          method,
          'unreachable',
        ]);
      }
      await store.setReachable(true);
      expect(await isActive()).toBe(true);
    });
  });
}
