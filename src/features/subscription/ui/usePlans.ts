import { useEffect, useState } from 'react';
import type { Plan } from '../application/billing';
import { useAccess, useSubscription } from '../application/hooks';

export interface Plans {
  plans: Plan[] | 'loading' | 'failed';
  reload(): void;
}

/** The store's plans. A price is never made up or remembered. */
export function usePlans(): Plans {
  const subscription = useSubscription();
  const { showRetry } = useAccess();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<{ attempt: number; plans: Plan[] }>();

  // Asked again whenever the store goes away or comes back.
  useEffect(() => {
    let wanted = true;
    void subscription
      .getPlans()
      .catch(() => [])
      .then((plans) => wanted && setResult({ attempt, plans }));
    return () => {
      wanted = false;
    };
  }, [subscription, attempt, showRetry]);

  return {
    plans:
      result?.attempt !== attempt ? 'loading' : result.plans.length > 0 ? result.plans : 'failed',
    reload: () => setAttempt(attempt + 1),
  };
}
