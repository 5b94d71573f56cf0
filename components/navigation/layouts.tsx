import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../generic/Button';
import {Header} from '../generic/Header';
import {useRootNavigation} from '../generic/navigation';
import {ExportButton} from '../log/ExportButton';
import {RouteFrame} from './RouteFrame';

interface LayoutProps {
  route: {name: string};
  children: ReactElement;
}

function BackButton(): ReactNode {
  const {t} = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      color="onNavigationBar"
      label={t('common.back')}
      onPress={useRootNavigation().goBack}
    />
  );
}

export function renderStackLayout({children}: LayoutProps): ReactElement {
  return <RouteFrame header={<Header left={<BackButton />} />}>{children}</RouteFrame>;
}

export function renderTabLayout({route, children}: LayoutProps): ReactElement {
  return (
    <RouteFrame hasTabBar header={<Header right={route.name === 'Log' && <ExportButton />} />}>
      {children}
    </RouteFrame>
  );
}
