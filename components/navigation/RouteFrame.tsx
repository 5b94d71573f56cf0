import type {ComponentProps, ReactNode} from 'react';
import {ScreenFrame} from '../generic/ScreenFrame';
import {LtcBanner} from '../ltc/LtcBanner';

/** The frame of every route, so that a paused LTC signal is reported on all of them. */
export function RouteFrame({children, ...props}: ComponentProps<typeof ScreenFrame>): ReactNode {
  return (
    <ScreenFrame {...props}>
      <LtcBanner />
      {children}
    </ScreenFrame>
  );
}
