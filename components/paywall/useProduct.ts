import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../platform/billing';
import type {StoreFailure} from '../../services/billing';
import type {NoticeProps} from '../generic/Notice';
import {useServices} from '../generic/services';
import {createFailureNotice} from './useStoreRequest';

/** `product` and `failureNotice` are both undefined while the product is loading. */
export function useProduct(): {
  product?: Product;
  failureNotice?: NoticeProps;
  reloadProduct(): void;
} {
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
