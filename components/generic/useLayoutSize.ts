import {useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';

/** Tracks the size of the view that receives `onLayout`. Both dimensions are 0 until its first layout. */
export function useLayoutSize(): {
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
} {
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  // A hidden screen reports no width; keeping the last size avoids a reflow when it returns.
  return {
    width,
    height,
    onLayout: ({nativeEvent}) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout),
  };
}

const COMPACT_HEIGHT = 700;

/** True on a small phone and in landscape, where large controls shrink to fit. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}

const SHORT_HEIGHT = 500;

/** True on a phone in landscape. */
export function useIsShort(): boolean {
  const {width, height} = useWindowDimensions();
  return height < SHORT_HEIGHT && width > SHORT_HEIGHT;
}
