import {createStore, type StoreApi} from 'zustand/vanilla';
import {type Billing, BillingError, type StoreStatus} from '../platform/billing';
import type {Clocks} from '../platform/clocks';
import {DAY_MS} from '../services/timecode';

/**
 * - `success`: every request succeeds.
 * - `cancel`: the user dismisses the store's prompt.
 * - `slow`: every request succeeds after 20 s.
 * - `offline`: every request rejects with `unavailable`.
 * - `cached`: as `offline`, but status requests resolve from the store's local cache.
 * - `expired`: the subscription ended a day ago, and a purchase does not renew it.
 * - `pending`: a purchase awaits approval, which `setSubscribed(true)` gives.
 * - `failed`: the store refuses a purchase or restore.
 */
export const FAKE_OUTCOMES = [
  'success',
  'cancel',
  'slow',
  'offline',
  'cached',
  'expired',
  'pending',
  'failed',
] as const;
type FakeOutcome = (typeof FAKE_OUTCOMES)[number];

const SLOW_RESPONSE_MS = 20_000;
const PERIOD_MS = 30 * DAY_MS;

interface FakeState {
  outcome: FakeOutcome;
  isSubscribed: boolean;
  isPending: boolean;
}

interface FakeBilling extends Billing {
  store: StoreApi<FakeState>;
  setOutcome(outcome: FakeOutcome): void;
  /** Starts, renews or ends the subscription outside the app. */
  setSubscribed(isSubscribed: boolean): void;
}

export function createFakeBilling(
  clocks: Pick<Clocks, 'getUtcMs'>,
  initialState?: Partial<FakeState>,
): FakeBilling {
  const store = createStore<FakeState>(() => ({
    outcome: 'success',
    isSubscribed: false,
    isPending: false,
    ...initialState,
  }));

  function readStatus(): StoreStatus {
    const {outcome, isSubscribed, isPending} = store.getState();
    const isExpired = outcome === 'expired';
    const expiresAt = new Date(clocks.getUtcMs() + (isExpired ? -DAY_MS : PERIOD_MS)).toISOString();
    return {
      isPro: isSubscribed && !isExpired,
      expiresAt: isSubscribed || isExpired ? expiresAt : undefined,
      isPending,
      isOnline: outcome !== 'offline' && outcome !== 'cached',
    };
  }

  /** Resolves to the outcome that was scripted when the request started. */
  async function simulateRequest({isCacheable = false} = {}): Promise<FakeOutcome> {
    const {outcome} = store.getState();
    if (outcome === 'offline' || (outcome === 'cached' && !isCacheable)) {
      throw new BillingError('unavailable');
    }
    if (outcome === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
    return outcome;
  }

  function simulatePrompt(outcome: FakeOutcome): void {
    if (outcome === 'cancel' || outcome === 'failed') {
      throw new BillingError(outcome === 'cancel' ? 'cancelled' : 'failed');
    }
  }

  return {
    store,
    setOutcome: outcome => store.setState({outcome}),
    setSubscribed: isSubscribed => store.setState({isSubscribed, isPending: false}),
    onChange: listener => store.subscribe(() => listener(readStatus())),
    async getProduct() {
      await simulateRequest();
      return {displayPrice: '$4.99', periodUnit: 'month', periodCount: 1};
    },
    async getStatus() {
      await simulateRequest({isCacheable: true});
      return readStatus();
    },
    async purchase() {
      const outcome = await simulateRequest();
      simulatePrompt(outcome);
      if (outcome !== 'expired') {
        store.setState({isSubscribed: outcome !== 'pending', isPending: outcome === 'pending'});
      }
      return readStatus();
    },
    async restore() {
      simulatePrompt(await simulateRequest({isCacheable: true}));
      return readStatus();
    },
    async openSubscriptionSettings() {
      await simulateRequest();
    },
  };
}
