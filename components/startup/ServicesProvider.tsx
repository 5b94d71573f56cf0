import {type ReactNode, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Adapters} from '../../platform';
import {createServices, type Services} from '../../services';
import {UnsupportedVersionError} from '../../services/storage';
import {layout, useColors} from '../../stylesheets';
import {Logo} from '../generic/Logo';
import {ServicesContext} from '../generic/services';
import {FailureScreen} from './FailureScreen';

/** Android can mount the app again in a running process, and only one set of services may own storage and audio. */
const servicesByAdapters = new WeakMap<Adapters, Promise<Services>>();

function loadServices(adapters: Adapters): Promise<Services> {
  const services = servicesByAdapters.get(adapters) ?? createServices(adapters);
  servicesByAdapters.set(adapters, services);
  services.catch(() => servicesByAdapters.delete(adapters));
  return services;
}

export function ServicesProvider({
  adapters,
  children,
}: {
  adapters: Adapters;
  children: ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const [result, setResult] = useState<{services?: Services; error?: unknown}>({});
  const startServices = useCallback(() => {
    loadServices(adapters).then(
      services => setResult({services}),
      error => setResult({error}),
    );
  }, [adapters]);
  useEffect(startServices, [startServices]);

  if (result.services) {
    return <ServicesContext value={result.services}>{children}</ServicesContext>;
  }
  if (result.error instanceof UnsupportedVersionError) {
    return (
      <FailureScreen
        title={t('common.startup.versionTitle')}
        message={t('common.startup.versionMessage')}
      />
    );
  }
  if (result.error) {
    return (
      <FailureScreen
        title={t('common.startup.storageTitle')}
        message={t('common.startup.storageMessage')}
        action={{label: t('common.tryAgain'), onPress: startServices}}
      />
    );
  }
  return (
    <View style={[layout.fill, layout.centered, {backgroundColor: colors.navigationBar}]}>
      <Logo size={120} />
    </View>
  );
}
