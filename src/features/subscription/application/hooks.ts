import { useStore } from 'zustand';
import { createServiceContext } from '@/shared/diary/serviceContext';
import type { Access } from '../domain/access';
import type { Subscription, SubscriptionState } from './subscription';
import type { TestStore } from './testStore';

export interface SubscriptionServices {
  subscription: Subscription;
  /** Null with a real store. */
  testStore: TestStore | null;
}

export const [SubscriptionProvider, useSubscriptionServices] =
  createServiceContext<SubscriptionServices>('subscription');

export const useSubscription = (): Subscription => useSubscriptionServices().subscription;

export const useSubscriptionState = <T>(select: (state: SubscriptionState) => T): T =>
  useStore(useSubscription().state, select);

export const useAccess = (): Access => useSubscriptionState((state) => state.access);
