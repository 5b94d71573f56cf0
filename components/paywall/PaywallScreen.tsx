import {useFocusEffect} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import type {Product} from '../../platform/billing';
import type {StoreFailure} from '../../services/billing';
import {layout} from '../../stylesheets';
import {AppText, Hint} from '../generic/AppText';
import {Button, IconButton} from '../generic/Button';
import {Header} from '../generic/Header';
import {useRootNavigation} from '../generic/navigation';
import {Notice, type NoticeProps} from '../generic/Notice';
import {Page} from '../generic/Page';
import {ScreenFrame} from '../generic/ScreenFrame';
import {useServices} from '../generic/services';
import {useShowToast} from '../generic/Toast';
import {useIsCompact} from '../generic/useLayoutSize';
import {LegalLinks} from './LegalScreens';
import {ProFeatureList} from './ProFeatureList';
import {SubscriptionNotice} from './SubscriptionNotices';
import {createFailureNotice, useStoreRequest} from './useStoreRequest';

/** `product` and `failureNotice` are both undefined while the product is loading. */
function useProduct(): {product?: Product; failureNotice?: NoticeProps; reloadProduct(): void} {
  const {t} = useTranslation();
  const {billing} = useServices();
  const [result, setResult] = useState<Product | StoreFailure>();
  useEffect(() => {
    if (result === undefined) {
      void billing.loadProduct().then(setResult);
    }
  }, [billing, result]);

  function reloadProduct(): void {
    setResult(undefined);
  }

  return typeof result === 'string'
    ? {reloadProduct, failureNotice: createFailureNotice(result, reloadProduct, t)}
    : {reloadProduct, product: result};
}

/** Pro can also unlock without a request of this screen: after a timeout, or on an approval. */
function useCloseOnUnlock(): void {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const isPro = useStore(useServices().billing.store, state => state.isPro);
  useFocusEffect(
    useCallback(() => {
      if (isPro) {
        showToast({message: t('billing.unlocked')});
        navigation.goBack();
      }
    }, [isPro, navigation, showToast, t]),
  );
}

function PurchaseControls(): ReactNode {
  const {t} = useTranslation();
  const {product, failureNotice, reloadProduct} = useProduct();
  const {activeRequest, notice: requestNotice, sendRequest} = useStoreRequest();
  const notice = requestNotice ?? failureNotice;
  return (
    <>
      {notice && <Notice {...notice} />}
      {product && (
        <View>
          <AppText variant="title" style={layout.centeredText}>
            {t(`billing.prices.${product.periodUnit}`, {
              price: product.displayPrice,
              count: product.periodCount,
            })}
          </AppText>
          <Hint style={layout.centeredText}>{t('billing.renewal')}</Hint>
        </View>
      )}
      <Button
        size={useIsCompact() ? 'regular' : 'large'}
        label={t('billing.buy')}
        isBusy={activeRequest === 'purchasePro' || !(product || failureNotice)}
        isDisabled={activeRequest !== null}
        onPress={product ? () => sendRequest('purchasePro') : reloadProduct}
      />
      <Button
        variant="secondary"
        label={t('billing.restore')}
        isBusy={activeRequest === 'restorePurchases'}
        isDisabled={activeRequest !== null}
        onPress={() => sendRequest('restorePurchases')}
      />
    </>
  );
}

export function PaywallScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  useCloseOnUnlock();
  const closeButton = (
    <IconButton
      icon={X}
      color="onNavigationBar"
      label={t('common.close')}
      onPress={navigation.goBack}
    />
  );
  return (
    <ScreenFrame header={<Header right={closeButton} />}>
      <Page title={t('billing.title')} footer={<PurchaseControls />}>
        <SubscriptionNotice />
        <ProFeatureList />
        <Hint>{t('billing.renewalTerms')}</Hint>
        <LegalLinks />
      </Page>
    </ScreenFrame>
  );
}
