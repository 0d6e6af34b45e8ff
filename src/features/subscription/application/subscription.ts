import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TrialReport } from '@/features/account/application/authGateway';
import type { Diary } from '@/shared/diary/diary';
import { MINUTE_MS } from '@/shared/time/units';
import { decideAccess, untilNextExpiry, type Access } from '../domain/access';
import {
  correctTrial,
  NO_ENTITLEMENT,
  readClock,
  trialFrom,
  withAnswer,
  type Entitlement,
  type Ledger,
} from '../domain/ledger';
import {
  failureKind,
  withinPatience,
  type Billing,
  type BillingFailure,
  type Plan,
} from './billing';
import { keepLedger } from './keptLedger';

/** Who else knows when this account's trial began. */
export interface TrialAuthority {
  knownStart(): Promise<string | null>;
  report(startedAt: string): Promise<TrialReport>;
}

export type Outcome = 'subscribed' | 'restored' | 'nothingFound' | BillingFailure;

export interface SubscriptionState {
  access: Access;
  checking: boolean;
  /** A purchase or restore that the store is still working on. */
  busy: 'purchase' | 'restore' | null;
  /** A purchase awaits approval. */
  pending: boolean;
  /** The trial began without onboarding, so Today has to explain it. */
  trialUnexplained: boolean;
}

export interface Subscription {
  state: StoreApi<SubscriptionState>;
  ledger(): Ledger;
  /** Decides from what is stored, with no network. During onboarding no trial is started. */
  load(options: { onboarding: boolean }): Promise<void>;
  /** Checks now, then on foreground, on reconnect and when something runs out. */
  watch(): () => void;
  check(): Promise<void>;
  /** Does nothing if the trial has begun already. */
  startTrial(): Promise<void>;
  /** For the test store. */
  replaceTrial(startedAt: number): Promise<void>;
  getPlans(): Promise<Plan[]>;
  /** Resolves to null while another purchase or restore is under way. */
  purchase(productId: string): Promise<Outcome | null>;
  restore(): Promise<Outcome | null>;
}

export function createSubscription(
  diary: Diary,
  billing: Billing,
  authority: TrialAuthority,
): Subscription {
  const { clock } = diary;
  const kept = keepLedger(diary);
  let unreachable = false;
  let onboarding = true;
  let watching = false;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  // Questions to the store and the server are numbered, so that a late answer can be ignored.
  let asked = 0;
  let answered = 0;
  let reported = 0;
  let checksUnderWay = 0;

  const decide = (): Access => decideAccess(kept.current(), unreachable, clock.now());
  const state = createStore<SubscriptionState>(() => ({
    access: decide(),
    checking: false,
    busy: null,
    pending: false,
    trialUnexplained: false,
  }));

  function publish(): void {
    const access = decide();
    if (!shallow(access, state.getState().access)) state.setState({ access });

    clearTimeout(expiryTimer);
    const wait = untilNextExpiry(readClock(kept.current(), clock.now()));
    // Further ahead, the clock's minute tick comes first.
    if (watching && wait <= MINUTE_MS) expiryTimer = setTimeout(() => takeReading(), wait);
    // Time can run out between two readings, and the wait for the store must always end.
    if (watching && access.reason === 'checking' && checksUnderWay === 0) void check();
  }

  function commit(change: (ledger: Ledger) => Ledger): Promise<void> {
    const saved = kept.set(readClock(change(kept.current()), clock.now()));
    publish();
    // The write may have met a newer answer from another browser tab.
    return saved.then(publish);
  }

  function takeReading({ andCheck = false } = {}): void {
    const { access, pending } = state.getState();
    const ranOut = access.allowed && decide().reason !== access.reason;
    // An earlier failure says nothing about now, so the store is asked before the Paywall shows.
    if (ranOut) unreachable = false;
    if (andCheck || ranOut || pending) void check();
    void commit((ledger) => ledger);
  }

  function accept(question: number, entitlement: Entitlement): Promise<void> {
    if (question < answered) return Promise.resolve();
    answered = question;
    unreachable = false;
    if (entitlement.active) state.setState({ pending: false });
    return commit((ledger) => withAnswer(ledger, entitlement, clock.now()));
  }

  async function askStore(): Promise<void> {
    const question = (asked += 1);
    try {
      // An answer that comes after the wait is over still counts.
      await withinPatience(billing.getEntitlement().then((answer) => accept(question, answer)));
    } catch {
      if (question > answered) unreachable = true;
      publish();
    }
  }

  async function askServer(): Promise<void> {
    const { trial, cache } = kept.current();
    if (!trial || cache?.active) return;
    const question = (reported += 1);
    const report = await authority.report(trial.startedAt).catch(() => null);
    if (!report?.trialStartedAt || question !== reported) return;
    const startedAt = Date.parse(report.trialStartedAt);
    const serverTime = report.serverTime === null ? null : Date.parse(report.serverTime);
    // A source that tells no time can only add news of an earlier start.
    if (serverTime === null && startedAt >= Date.parse(trial.startedAt)) return;
    await commit((ledger) => ({
      ...ledger,
      trial: correctTrial(ledger.trial ?? trial, startedAt, serverTime, clock.now()),
    }));
  }

  async function findTrial(): Promise<void> {
    const readable = await kept.load();
    if (kept.current().trial) return;
    const known = await authority.knownStart().catch(() => null);
    // A ledger that could not be read may hold a used trial, so no new one starts over it.
    if (kept.current().trial || (!known && (onboarding || !readable))) return;
    if (!known) state.setState({ trialUnexplained: true });
    const trial = trialFrom(known ? Date.parse(known) : clock.now());
    await commit((ledger) => ({ ...ledger, trial }));
  }

  async function check(): Promise<void> {
    checksUnderWay += 1;
    state.setState({ checking: true });
    const wasSubscribed = kept.current().cache?.active;
    const server = findTrial().then(askServer);
    await askStore();
    checksUnderWay -= 1;
    state.setState({ checking: checksUnderWay > 0 });
    // The server is not asked about a subscriber, who may just have stopped being one.
    await (wasSubscribed ? server.then(askServer) : server);
  }

  async function attempt(
    busy: 'purchase' | 'restore',
    work: () => Promise<Outcome>,
  ): Promise<Outcome | null> {
    if (state.getState().busy) return null;
    state.setState({ busy });
    const outcome = await work().catch(failureKind);
    state.setState({ busy: null, ...(outcome === 'pending' && { pending: true }) });
    return outcome;
  }

  /** A success is numbered when it arrives: a check that ran beside it may have known less. */
  async function transact(work: () => Promise<Entitlement | null>): Promise<boolean> {
    const question = (asked += 1);
    const entitlement = (await work()) ?? NO_ENTITLEMENT;
    const overtaken = asked > question;
    await accept(entitlement.active ? (asked += 1) : question, entitlement);
    // Or it knew more, such as a refund, so the store is asked once again.
    if (entitlement.active && overtaken) void check();
    return entitlement.active;
  }

  async function replaceTrial(startedAt: number): Promise<void> {
    reported += 1;
    await commit((ledger) => ({ ...ledger, trial: trialFrom(startedAt) }));
  }

  return {
    state,
    check,
    replaceTrial,
    ledger: kept.current,
    getPlans: () => withinPatience(billing.getPlans()),

    async load(options) {
      ({ onboarding } = options);
      await findTrial();
      publish();
    },

    watch() {
      watching = true;
      const recheck = (): void => takeReading({ andCheck: true });
      const stops = [
        clock.subscribe(takeReading),
        diary.onForeground(recheck),
        diary.onReconnect(recheck),
        kept.watch(publish),
      ];
      recheck();
      return () => {
        watching = false;
        clearTimeout(expiryTimer);
        stops.forEach((stop) => stop());
      };
    },

    async startTrial() {
      onboarding = false;
      if (!kept.current().trial) await replaceTrial(clock.now());
      void askServer();
    },

    purchase: (productId) =>
      attempt('purchase', async () =>
        (await transact(() => billing.purchase(productId))) ? 'subscribed' : 'pending',
      ),

    restore: () =>
      attempt('restore', async () =>
        (await transact(() => billing.restore())) ? 'restored' : 'nothingFound',
      ),
  };
}
