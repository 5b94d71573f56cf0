import {TurboModuleRegistry, type CodegenTypes, type TurboModule} from 'react-native';

type ProductDetails = {
  displayPrice: string;
  /** An ISO 8601 duration with one component, such as `P1M`. */
  billingPeriod: string;
};

export type SubscriptionStatus = {
  isPro: boolean;
  /** Unix milliseconds. Google Play does not report it. */
  expiresAtMs?: number;
  isPending: boolean;
  /** The device had connectivity. Without it, both stores respond from a local cache. */
  isOnline: boolean;
};

/** Promises reject with the code `cancelled`, `unavailable` or `failed`. */
export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<ProductDetails>;
  getStatus(): Promise<SubscriptionStatus>;
  purchase(productId: string): Promise<SubscriptionStatus>;
  restore(): Promise<SubscriptionStatus>;
  openSubscriptionSettings(productId: string): Promise<void>;
  readonly onStatusChange: CodegenTypes.EventEmitter<SubscriptionStatus>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
