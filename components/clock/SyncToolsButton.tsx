import Zap from 'lucide-react-native/icons/zap';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../generic/Button';
import {useRootNavigation} from '../generic/navigation';
import {useProGate} from '../paywall/useProGate';

export function SyncToolsButton({onPress}: {onPress?(): void}): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {isPro, requirePro} = useProGate();
  return (
    <Button
      variant="secondary"
      icon={Zap}
      label={t('clock.source.syncTools')}
      hasProPill={!isPro}
      onPress={() => {
        onPress?.();
        requirePro(() => navigation.navigate('SyncTools'));
      }}
    />
  );
}
