import {createStore, type StoreApi} from 'zustand/vanilla';
import {type Entitlement, entitlementSchema} from '../../models/entitlement';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  PRO_PRODUCT_ID,
  type Product,
  type StoreStatus,
} from '../../platform/billing';
import type {Clocks} from '../../platform/clocks';
import type {Lifecycle} from '../../platform/lifecycle';
import type {RecordStore} from '../storage';
import {HOUR_MS, MINUTE_MS} from '../timecode';
import {
  advanceEntitlement,
  createEntitlement,
  evaluateEntitlement,
  type Subscription,
} from './entitlementCache';

const ENTITLEMENT_KEY = 'entitlement';
const STORE_TIMEOUT_MS = 15_000;
const RECHECK_AGE_MS = HOUR_MS;

export type StoreFailure = BillingErrorCode | 'timeout';
/** `inactive` is an online response without an active subscription. */
export type StoreOutcome = 'unlocked' | 'pending' | 'inactive' | StoreFailure;

export interface BillingState extends Subscription {
  entitlement: Entitlement | null;
  isPending: boolean;
}

/** Store requests never reject. After `timeout` a request continues, and its response still applies. */
export interface BillingService {
  store: StoreApi<BillingState>;
  /** Also checks the status, so that a subscriber is not offered a second purchase. */
  loadProduct(): Promise<Product | StoreFailure>;
  purchasePro(): Promise<StoreOutcome>;
  restorePurchases(): Promise<StoreOutcome>;
  openSubscriptionSettings(): Promise<void>;
}

interface BillingDependencies {
  billing: Billing;
  clocks: Clocks;
  lifecycle: Lifecycle;
  records: RecordStore;
}

function settleRequest<Result>(request: Promise<Result>): Promise<Result | StoreFailure> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve('timeout'), STORE_TIMEOUT_MS);
    request
      .then(resolve, error => resolve(error instanceof BillingError ? error.code : 'failed'))
      .finally(() => clearTimeout(timer));
  });
}

function getOutcome({isOnline, isPro, isPending}: StoreStatus): StoreOutcome {
  if (!isOnline) {
    return 'unavailable';
  }
  if (isPro) {
    return 'unlocked';
  }
  return isPending ? 'pending' : 'inactive';
}

/** Resolves with the cached entitlement, without waiting for the store. */
export async function createBillingService({
  billing,
  clocks,
  lifecycle,
  records,
}: BillingDependencies): Promise<BillingService> {
  const storedEntitlement = await records.readRecord(ENTITLEMENT_KEY, entitlementSchema);
  const store = createStore<BillingState>(() => ({
    ...evaluateEntitlement(storedEntitlement, clocks.getBootId()),
    entitlement: storedEntitlement,
    isPending: false,
  }));
  let responseCount = 0;

  function publishEntitlement(entitlement: Entitlement, isPending: boolean): void {
    const subscription = evaluateEntitlement(entitlement, clocks.getBootId());
    store.setState({...subscription, entitlement, isPending});
    // A full disk must not withhold a purchase. The next checkpoint repeats the write.
    records.writeRecords({[ENTITLEMENT_KEY]: entitlement}).catch(() => undefined);
  }

  function updateCheckpoint(): void {
    const {entitlement, isPending} = store.getState();
    if (entitlement?.isPro) {
      publishEntitlement(advanceEntitlement(entitlement, clocks), isPending);
    }
  }

  function applyStatus(status: StoreStatus): StoreOutcome {
    if (status.isOnline) {
      responseCount++;
      const entitlement = createEntitlement(status, store.getState().entitlement, clocks);
      publishEntitlement(entitlement, status.isPending && !status.isPro);
    }
    return getOutcome(status);
  }

  async function checkStatus(): Promise<void> {
    const initialResponseCount = responseCount;
    const status = await billing.getStatus().catch(() => null);
    // A purchase or an event that arrived during the request is newer than this response.
    if (status && responseCount === initialResponseCount) {
      applyStatus(status);
    }
  }

  function isCheckDue(): boolean {
    const {status, entitlement, isPending} = store.getState();
    const ageMs = entitlement?.isPro ? entitlement.checkpoint.ageMs : 0;
    return isPending || status === 'unconfirmed' || ageMs >= RECHECK_AGE_MS;
  }

  function refreshEntitlement(shouldCheck: () => boolean): void {
    updateCheckpoint();
    if (shouldCheck()) {
      void checkStatus();
    }
  }

  billing.onChange(applyStatus);
  lifecycle.onForegroundChange(isForeground => refreshEntitlement(() => isForeground));
  setInterval(() => refreshEntitlement(isCheckDue), MINUTE_MS);
  refreshEntitlement(() => true);

  return {
    store,
    loadProduct() {
      void checkStatus();
      return settleRequest(billing.getProduct(PRO_PRODUCT_ID));
    },
    purchasePro: () => settleRequest(billing.purchase(PRO_PRODUCT_ID).then(applyStatus)),
    restorePurchases: () => settleRequest(billing.restore().then(applyStatus)),
    openSubscriptionSettings: () => billing.openSubscriptionSettings(PRO_PRODUCT_ID),
  };
}
