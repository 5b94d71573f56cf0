import {type ReactNode, useEffect, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import type {PermissionName} from '../../platform/permissions';
import {Page} from '../generic/Page';
import {PermissionNotice} from '../generic/PermissionNotice';
import {Spinner} from '../generic/Progress';
import {useServices} from '../generic/services';
import {useWakeLock} from '../generic/useWakeLock';

interface CaptureGateProps {
  title: string;
  permissionName: PermissionName;
  children: ReactNode;
}

/** Asks for a permission, and mounts `children` only while it is granted and the app is in the foreground. */
export function CaptureGate({title, permissionName, children}: CaptureGateProps): ReactNode {
  const {lifecycle, permissions} = useServices();
  const status = useStore(permissions.store, state => state[permissionName]);
  const isForeground = useSyncExternalStore(lifecycle.onForegroundChange, lifecycle.isForeground);
  useWakeLock();
  useEffect(() => {
    void permissions.requestPermission(permissionName);
  }, [permissions, permissionName]);

  if (status === 'granted' && isForeground) {
    return children;
  }
  return (
    <Page title={title}>
      {status === 'denied' ? <PermissionNotice name={permissionName} /> : <Spinner />}
    </Page>
  );
}
