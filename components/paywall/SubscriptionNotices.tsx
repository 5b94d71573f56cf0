import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {MAX_OFFLINE_DAYS} from '../../services/billing';
import {Notice} from '../generic/Notice';
import {useServices} from '../generic/services';

/** Counts down from the fifth day offline. Renders nothing before that. */
export function OfflineWarning(): ReactNode {
  const {t} = useTranslation();
  const count = useStore(useServices().billing.store, state => state.remainingOfflineDays);
  return count !== null && <Notice tone="warning" message={t('billing.offlineWarning', {count})} />;
}

/** Explains why Pro is locked to a user who has bought it. */
export function SubscriptionNotice(): ReactNode {
  const {t} = useTranslation();
  const reason = useStore(useServices().billing.store, ({isPending, status}) =>
    isPending ? 'pending' : status,
  );
  if (reason === 'free' || reason === 'active') {
    return null;
  }
  return (
    <Notice tone="warning" message={t(`billing.lockReasons.${reason}`, {days: MAX_OFFLINE_DAYS})} />
  );
}
