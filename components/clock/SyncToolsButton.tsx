import Zap from 'lucide-react-native/icons/zap';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../generic/Button';
import {useRootNavigation} from '../generic/navigation';
import {useProGate} from '../paywall/useProGate';

export function useOpenSyncTools(): () => void {
  const navigation = useRootNavigation();
  const {requirePro} = useProGate();
  return () => requirePro(() => navigation.navigate('SyncTools'));
}

export function SyncToolsButton({onPress}: {onPress?(): void}): ReactNode {
  const {t} = useTranslation();
  const openSyncTools = useOpenSyncTools();
  return (
    <Button
      variant="secondary"
      icon={Zap}
      label={t('clock.source.syncTools')}
      hasProPill={!useProGate().isPro}
      onPress={() => {
        onPress?.();
        openSyncTools();
      }}
    />
  );
}
