import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Project} from '../../models';
import {formatLocalDate} from '../../services/log';
import type {SlateFace} from '../../services/slate';
import {formatFrameRate, getFrameRate} from '../../services/timecode';
import {layout, SLATE_COLORS} from '../../stylesheets';
import {RunningTimecode} from '../generic/RunningTimecode';
import {useServices} from '../generic/services';
import {useLayoutSize} from '../generic/useLayoutSize';
import {listSlateFlags} from '../log/entryText';

const RULE_WIDTH = 2;
/** Average width of a heavy capital letter, as a fraction of the font size. */
const CAPITAL_WIDTH = 0.8;

function Stripes({width, height}: {width: number; height: number}): ReactNode {
  const stripeCount = Math.ceil(width / (3 * height));
  const stripes = Array.from(
    {length: stripeCount},
    (_, index) =>
      `M${index * 3 * height} 0h${1.8 * height}l${-0.6 * height} ${height}h${-1.8 * height}z`,
  );
  return (
    <Svg width={width} height={height}>
      <Path d={stripes.join('')} fill={SLATE_COLORS.running} />
    </Svg>
  );
}

/** A label over a value that is as large as the cell allows. */
function Cell({
  label,
  value,
  color,
  testID,
}: {
  label: string;
  value: string;
  color: string;
  testID: string;
}): ReactNode {
  const {width, height, onLayout} = useLayoutSize();
  const lineCount = value.length > 8 ? 2 : 1;
  const fontSize = Math.min(
    height / (1.2 * lineCount),
    width / (CAPITAL_WIDTH * Math.ceil(value.length / lineCount + 0.5 * (lineCount - 1))),
  );
  return (
    <View style={[styles.cell, {borderColor: color}]}>
      <Text allowFontScaling={false} style={[styles.cellLabel, {color}]}>
        {label}
      </Text>
      <View onLayout={onLayout} style={styles.cellBody}>
        <Text
          testID={testID}
          adjustsFontSizeToFit
          allowFontScaling={false}
          numberOfLines={2 * lineCount - 1}
          style={[styles.cellValue, {color, fontSize: Math.max(1, fontSize)}]}>
          {value}
        </Text>
      </View>
    </View>
  );
}

export function SlateBoard({project, face}: {project: Project; face: SlateFace}): ReactNode {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {width, height, onLayout} = useLayoutSize();
  const frameRate = getFrameRate(project);
  const {heldEntry} = face;
  const color = heldEntry ? SLATE_COLORS.held : SLATE_COLORS.running;
  const date = formatLocalDate(Date.parse(clock.createTimestamp(frameRate).wallClock));
  const isLandscape = width > height;
  return (
    <View
      testID="slate"
      onLayout={onLayout}
      style={[styles.board, face.isTailSlate && styles.upsideDown]}>
      <Stripes width={width} height={Math.max(20, Math.round(height * 0.08))} />
      <View
        style={[styles.timecode, !isLandscape && styles.portraitTimecode, {borderColor: color}]}>
        <RunningTimecode color={color} heldText={heldEntry?.tcText} maxFontSize={height * 0.3} />
      </View>
      <View style={[layout.fill, isLandscape && styles.row]}>
        <Cell
          testID="slate-scene"
          color={color}
          label={t('common.scene')}
          value={heldEntry?.scene ?? project.currentScene}
        />
        <View style={[styles.row, isLandscape ? styles.twoColumns : layout.fill]}>
          <Cell
            testID="slate-take"
            color={color}
            label={t('common.take')}
            value={String(heldEntry?.take ?? project.currentTake)}
          />
          <Cell
            testID="slate-clap"
            color={color}
            label={t('slate.clapNumber')}
            value={String(face.clapNumber)}
          />
        </View>
      </View>
      <View style={[styles.footer, {borderColor: color}]}>
        {[project.name, ...listSlateFlags(face, t), date, formatFrameRate(frameRate)].map(
          (text, index) => (
            <Text
              key={index}
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.footerText, {color}]}>
              {text}
            </Text>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {flex: 1, overflow: 'hidden', userSelect: 'none'},
  upsideDown: {transform: [{rotate: '180deg'}]},
  timecode: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderTopWidth: RULE_WIDTH,
    borderBottomWidth: RULE_WIDTH / 2,
  },
  portraitTimecode: {paddingVertical: '7%'},
  row: {flexDirection: 'row'},
  twoColumns: {flex: 2},
  cell: {flex: 1, padding: 6, borderWidth: RULE_WIDTH / 2},
  cellLabel: {fontSize: 17, fontWeight: '700', textAlign: 'center', textTransform: 'uppercase'},
  cellBody: {flex: 1, justifyContent: 'center'},
  cellValue: {fontWeight: '900', textAlign: 'center', includeFontPadding: false},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 14,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderTopWidth: RULE_WIDTH / 2,
  },
  footerText: {maxWidth: '100%', fontSize: 17, fontWeight: '600'},
});
