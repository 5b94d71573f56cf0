import Cable from 'lucide-react-native/icons/cable';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useRootNavigation} from '../generic/navigation';
import {PillButton} from '../generic/Pill';
import {useServices} from '../generic/services';
import {useIsCompact} from '../generic/useLayoutSize';
import {useProblemNotice} from './useProblemNotice';

/** Opens the LTC screen without the Pro gate, so that Stop stays reachable after Pro expires. */
export function LtcIndicator(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isStopped = useStore(useServices().ltcOutput.store, state => state.status === 'stopped');
  const isPaused = useProblemNotice() !== null;
  const isCompact = useIsCompact();
  const label = t(isPaused ? 'ltc.indicator.paused' : 'ltc.indicator.running');
  if (isStopped) {
    return null;
  }
  return (
    <PillButton
      icon={Cable}
      color={isPaused ? 'warning' : 'success'}
      label={isCompact ? t('ltc.indicator.short') : label}
      aria-label={label}
      onPress={() => navigation.navigate('Ltc')}
    />
  );
}
