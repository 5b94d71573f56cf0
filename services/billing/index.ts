export * from './billingService';
export {MAX_OFFLINE_DAYS} from './entitlementCache';
