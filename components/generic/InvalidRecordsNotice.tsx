import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Notice} from './Notice';
import {useServices} from './services';

export function InvalidRecordsNotice(): ReactNode {
  const {t} = useTranslation();
  const count = useStore(useServices().records.store, state => state.invalidKeys.length);
  return count > 0 && <Notice tone="warning" message={t('log.invalidRecords', {count})} />;
}
