import {StyleSheet} from 'react-native';

export const CORNER_RADIUS = 5;
export const SHEET_CORNER_RADIUS = 10;
export const MIN_TARGET_SIZE = 48;
export const PAGE_PADDING = 16;
export const GAP = 10;

export const layout = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  /** Children side by side, vertically centred. */
  row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  /** Children side by side, with equal heights. */
  columns: {flexDirection: 'row', gap: GAP},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  stack: {gap: GAP},
  centered: {alignItems: 'center', justifyContent: 'center'},
  centeredText: {textAlign: 'center'},
  /** Limits the line length on a tablet. */
  contentWidth: {width: '100%', maxWidth: 640, alignSelf: 'center'},
});
