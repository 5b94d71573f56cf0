import {useFocusEffect} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';
import type {Product} from '../../platform/billing';
import {CORNER_RADIUS, createThemedStyles, GAP, layout} from '../../stylesheets';
import {AppText, Hint} from '../generic/AppText';
import {Button, IconButton} from '../generic/Button';
import {Header} from '../generic/Header';
import {useRootNavigation} from '../generic/navigation';
import {Notice} from '../generic/Notice';
import {Page} from '../generic/Page';
import {useServices} from '../generic/services';
import {useShowToast} from '../generic/Toast';
import {useIsCompact} from '../generic/useLayoutSize';
import {RouteFrame} from '../navigation/RouteFrame';
import {LegalLinks} from './LegalScreens';
import {ProFeatureList} from './ProFeatureList';
import {SubscriptionNotice} from './SubscriptionNotices';
import {useProduct} from './useProduct';
import {useStoreRequest} from './useStoreRequest';

/** Window height divided by font scale, below which the controls scroll with the page. */
const MIN_HEIGHT_FOR_FOOTER = 500;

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

function PriceLabel({product}: {product: Product}): ReactNode {
  const {t} = useTranslation();
  const {displayPrice, periodUnit, periodCount} = product;
  return (
    <View style={useStyles().price}>
      <AppText variant="title" style={layout.centeredText}>
        {t(`billing.prices.${periodUnit}`, {price: displayPrice, count: periodCount})}
      </AppText>
      <Hint style={layout.centeredText}>{t('billing.renewal')}</Hint>
    </View>
  );
}

export function PaywallScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {height, fontScale} = useWindowDimensions();
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;
  const isCompact = useIsCompact();
  const {product, failureNotice, reloadProduct} = useProduct();
  const {activeRequest, notice: requestNotice, sendRequest} = useStoreRequest();
  const notice = requestNotice ?? failureNotice;
  useCloseOnUnlock();

  const closeButton = (
    <IconButton
      icon={X}
      color="onNavigationBar"
      label={t('common.close')}
      onPress={navigation.goBack}
    />
  );
  const controls = (
    <>
      {notice && <Notice {...notice} />}
      {product && <PriceLabel product={product} />}
      {/* A purchase never starts before its price has been shown. */}
      <Button
        size={isCompact ? 'regular' : 'large'}
        label={t('billing.buy')}
        isBusy={activeRequest === 'purchasePro' || !(product || failureNotice)}
        isDisabled={activeRequest !== null}
        onPress={product ? () => sendRequest('purchasePro') : reloadProduct}
      />
      <Button
        variant="plain"
        label={t('billing.restore')}
        isBusy={activeRequest === 'restorePurchases'}
        isDisabled={activeRequest !== null}
        onPress={() => sendRequest('restorePurchases')}
      />
    </>
  );
  return (
    <RouteFrame header={<Header right={closeButton} />}>
      <Page title={t('billing.title')} footer={hasFooter && controls}>
        <SubscriptionNotice />
        <ProFeatureList />
        {!hasFooter && controls}
        <Hint>{t('billing.renewalTerms')}</Hint>
        <LegalLinks />
      </Page>
    </RouteFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  price: {padding: GAP, borderRadius: CORNER_RADIUS, backgroundColor: colors.surface},
}));
