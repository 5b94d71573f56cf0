import CameraOff from 'lucide-react-native/icons/camera-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PermissionName} from '../../platform/permissions';
import {EmptyState} from './EmptyState';
import {useServices} from './services';

/** Fills a screen whose permission was denied. */
export function PermissionNotice({name}: {name: PermissionName}): ReactNode {
  const {t} = useTranslation();
  const {permissions} = useServices();
  return (
    <EmptyState
      icon={name === 'camera' ? CameraOff : MicOff}
      title={t(`common.permissions.${name}Off`)}
      action={{label: t('common.permissions.openSettings'), onPress: permissions.openSettings}}
    />
  );
}
