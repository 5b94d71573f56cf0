import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {BillingState, StoreFailure, StoreOutcome} from '../../services/billing';
import type {NoticeProps} from '../generic/Notice';
import {useServices} from '../generic/services';

type RequestName = 'purchasePro' | 'restorePurchases';

interface RequestResult {
  name: RequestName;
  outcome: StoreOutcome;
  /** The result is obsolete once the subscription's status differs from this one. */
  status: BillingState['status'];
}

interface StoreRequest {
  activeRequest: RequestName | null;
  /** Explains the last request's outcome. */
  notice: NoticeProps | null;
  sendRequest(name: RequestName): Promise<void>;
}

export function createFailureNotice(
  failure: StoreFailure,
  onRetry: () => void,
  t: TFunction,
): NoticeProps {
  return {
    tone: 'error',
    message: t(`billing.failures.${failure === 'cancelled' ? 'failed' : failure}`),
    action: {label: t('common.tryAgain'), onPress: onRetry},
  };
}

export function useStoreRequest(): StoreRequest {
  const {t} = useTranslation();
  const {billing} = useServices();
  const status = useStore(billing.store, state => state.status);
  const [activeRequest, setActiveRequest] = useState<RequestName | null>(null);
  const [result, setResult] = useState<RequestResult | null>(null);

  async function sendRequest(name: RequestName): Promise<void> {
    setResult(null);
    setActiveRequest(name);
    const outcome = await billing[name]();
    setResult({name, outcome, status: billing.store.getState().status});
    setActiveRequest(null);
  }

  function createResultNotice({name, outcome}: RequestResult): NoticeProps | null {
    switch (outcome) {
      case 'pending':
        return null;
      case 'cancelled':
        return name === 'purchasePro' ? {message: t('billing.cancelled')} : null;
      case 'unlocked':
        return {tone: 'success', message: t('billing.unlocked')};
      case 'inactive':
        return {tone: 'warning', message: t('billing.inactive')};
      default:
        return createFailureNotice(outcome, () => sendRequest(name), t);
    }
  }

  const notice = result?.status === status ? createResultNotice(result) : null;
  return {activeRequest, sendRequest, notice};
}
