import type {Unsubscribe} from './lifecycle';

/** The same identifier in App Store Connect and in the Play Console. */
export const PRO_PRODUCT_ID = 'com.clapmark.app.pro';

export interface Product {
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
  periodUnit: 'day' | 'week' | 'month' | 'year';
  periodCount: number;
}

/** One response of the store about the account's subscription. */
export interface StoreStatus {
  isPro: boolean;
  /** ISO datetime at which the paid period ends. Google Play does not report it. */
  expiresAt?: string;
  /** A purchase awaits approval or payment, and grants nothing yet. */
  isPending: boolean;
  /** False when the store may have responded from its local cache. */
  isOnline: boolean;
}

export type BillingErrorCode = 'cancelled' | 'unavailable' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message = `store request rejected with code ${code}`) {
    super(message);
    this.code = code;
  }
}

/** The app store's billing. Methods reject with a `BillingError`, and have no timeout of their own. */
export interface Billing {
  getProduct(productId: string): Promise<Product>;
  /** Never prompts the user. */
  getStatus(): Promise<StoreStatus>;
  purchase(productId: string): Promise<StoreStatus>;
  /** Can prompt for the store account's credentials. */
  restore(): Promise<StoreStatus>;
  /** Fires on renewal, expiry, refund and the completion of a pending purchase. */
  onChange(listener: (status: StoreStatus) => void): Unsubscribe;
  /** Opens the store's page for changing or cancelling the subscription. */
  openSubscriptionSettings(productId: string): Promise<void>;
}
