import {type Billing, BillingError, type Product, type StoreStatus} from '../billing';
import NativeBilling, {type SubscriptionStatus} from './specs/NativeBilling';

const PERIOD_UNITS: Record<string, Product['periodUnit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

function convertStatus({expiresAtMs, ...status}: SubscriptionStatus): StoreStatus {
  return {...status, expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : undefined};
}

function throwBillingError({code, message}: Error & {code?: string}): never {
  throw new BillingError(code === 'cancelled' || code === 'unavailable' ? code : 'failed', message);
}

export function createNativeBilling(): Billing {
  return {
    async getProduct(productId) {
      const {displayPrice, billingPeriod} =
        await NativeBilling.getProduct(productId).catch(throwBillingError);
      const match = /^P(\d+)([DWMY])$/.exec(billingPeriod);
      if (!match) {
        throw new BillingError(
          'failed',
          `billingPeriod must have one date component, received ${billingPeriod}`,
        );
      }
      return {displayPrice, periodCount: Number(match[1]), periodUnit: PERIOD_UNITS[match[2]]};
    },
    getStatus: () => NativeBilling.getStatus().then(convertStatus, throwBillingError),
    purchase: productId => NativeBilling.purchase(productId).then(convertStatus, throwBillingError),
    restore: () => NativeBilling.restore().then(convertStatus, throwBillingError),
    openSubscriptionSettings: productId =>
      NativeBilling.openSubscriptionSettings(productId).catch(throwBillingError),
    onChange(listener) {
      const subscription = NativeBilling.onStatusChange(status => listener(convertStatus(status)));
      return () => subscription.remove();
    },
  };
}
