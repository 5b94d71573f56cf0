import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ComponentProps, ReactNode} from 'react';
import {EmptyState} from '../generic/EmptyState';
import {Header} from '../generic/Header';
import {Page} from '../generic/Page';
import {ScreenFrame} from '../generic/ScreenFrame';

export function FailureScreen(props: Omit<ComponentProps<typeof EmptyState>, 'icon'>): ReactNode {
  return (
    <ScreenFrame header={<Header />}>
      <Page>
        <EmptyState icon={CircleAlert} {...props} />
      </Page>
    </ScreenFrame>
  );
}
