import {StyleSheet} from 'react-native';

export const TIMECODE_FONT_FAMILY = 'JetBrainsMono-Bold';
/** Character width of the timecode font, as a fraction of the font size. */
export const TIMECODE_CHARACTER_WIDTH = 0.6;

export const typography = StyleSheet.create({
  heading: {fontSize: 25, fontWeight: '700'},
  title: {fontSize: 19, fontWeight: '700'},
  label: {fontSize: 16, fontWeight: '600'},
  body: {fontSize: 16},
  detail: {fontSize: 14},
  detailLabel: {fontSize: 14, fontWeight: '600'},
  caption: {fontSize: 12},
  figure: {fontSize: 34, fontWeight: '800'},
  timecode: {fontSize: 16, fontFamily: TIMECODE_FONT_FAMILY},
});
