import type {Billing} from '../../platform/billing';
import type {Clocks} from '../../platform/clocks';
import {createFakeBilling, FAKE_OUTCOMES} from '../billing.fake';
import {defineDevSwitch} from '../devControls';

/** `tier` is the store account's subscription. The app learns of a change only while the store is online. */
export function createBrowserBilling(clocks: Clocks): Billing {
  const tier = defineDevSwitch('tier', 'Tier', ['free', 'pro']);
  const outcome = defineDevSwitch('store', 'Store outcome', FAKE_OUTCOMES);
  const billing = createFakeBilling(clocks, {
    outcome: outcome.getState(),
    isSubscribed: tier.getState() === 'pro',
  });
  outcome.subscribe(billing.setOutcome);
  tier.subscribe(value => billing.setSubscribed(value === 'pro'));
  billing.store.subscribe(({isSubscribed}) => tier.setState(isSubscribed ? 'pro' : 'free'));
  return {
    ...billing,
    async openSubscriptionSettings(productId) {
      await billing.openSubscriptionSettings(productId);
      // eslint-disable-next-line no-alert -- Stands in for the store's own page.
      if (window.confirm('Simulated store: end the subscription now?')) {
        tier.setState('free');
      }
    },
  };
}
