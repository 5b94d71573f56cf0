import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {Button} from '../generic/Button';
import {useRootNavigation} from '../generic/navigation';
import {Notice} from '../generic/Notice';
import {Section, ValueRow} from '../generic/Rows';
import {useServices} from '../generic/services';
import {useShowToast} from '../generic/Toast';
import {OfflineWarning, SubscriptionNotice} from './SubscriptionNotices';
import {useStoreRequest} from './useStoreRequest';

export function SubscriptionSection(): ReactNode {
  const {t} = useTranslation();
  const {billing} = useServices();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const {isPro, status, entitlement} = useStore(billing.store);
  const {activeRequest, notice, sendRequest} = useStoreRequest();

  function renderDateRow(field: 'expiresAt' | 'lastCheckedAt'): ReactNode {
    const isoDate = entitlement?.isPro ? entitlement[field] : undefined;
    return (
      isoDate !== undefined && (
        <ValueRow label={t(`billing.${field}`)}>
          {t('billing.date', {date: new Date(isoDate)})}
        </ValueRow>
      )
    );
  }

  function openSubscriptionSettings(): void {
    billing
      .openSubscriptionSettings()
      .catch(() => showToast({tone: 'error', message: t('billing.failures.unavailable')}));
  }

  return (
    <Section title={t('billing.subscription')}>
      <View>
        <ValueRow label={t('billing.status')}>{t(`billing.statuses.${status}`)}</ValueRow>
        {renderDateRow('expiresAt')}
        {renderDateRow('lastCheckedAt')}
      </View>
      <OfflineWarning />
      <SubscriptionNotice />
      {isPro ? (
        <Button
          variant="secondary"
          label={t('billing.manage')}
          onPress={openSubscriptionSettings}
        />
      ) : (
        <Button label={t('billing.upgrade')} onPress={() => navigation.navigate('Paywall')} />
      )}
      <Button
        variant="secondary"
        label={t('billing.restore')}
        isBusy={activeRequest !== null}
        onPress={() => sendRequest('restorePurchases')}
      />
      {notice && <Notice {...notice} />}
    </Section>
  );
}
