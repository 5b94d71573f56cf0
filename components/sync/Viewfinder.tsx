import {memo, type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CameraViewProps, Framing} from '../../platform/camera';
import {CORNER_RADIUS, layout, SLATE_COLORS} from '../../stylesheets';
import {useServices} from '../generic/services';
import {useLayoutSize} from '../generic/useLayoutSize';

const BOX_ASPECT_RATIO = 3.2;
const BOX_SIZE_FRACTION = 0.92;

interface ViewfinderProps extends Omit<CameraViewProps, 'framing'> {
  isReady: boolean;
}

function computeFraming(width: number, height: number): Framing {
  const boxWidth = BOX_SIZE_FRACTION * Math.min(width, height * BOX_ASPECT_RATIO);
  return {view: {width, height}, box: {width: boxWidth, height: boxWidth / BOX_ASPECT_RATIO}};
}

/** The camera preview under the framing box. It takes the height that the page leaves. */
export const Viewfinder = memo(function ViewfinderView({
  isReady,
  ...cameraProps
}: ViewfinderProps): ReactNode {
  const {t} = useTranslation();
  const {CameraView} = useServices();
  const {width, height, onLayout} = useLayoutSize();
  const framing = useMemo(() => computeFraming(width, height), [width, height]);
  return (
    <View
      accessible
      role="img"
      aria-label={t('sync.camera.viewfinder')}
      onLayout={onLayout}
      style={[layout.centered, styles.viewfinder]}>
      {width > 0 && <CameraView framing={framing} {...cameraProps} />}
      <View style={[styles.box, isReady && styles.readyBox, framing.box]} />
    </View>
  );
});

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    minHeight: 120,
    maxHeight: 400,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    backgroundColor: SLATE_COLORS.control,
  },
  box: {
    borderWidth: 3,
    borderRadius: CORNER_RADIUS,
    borderColor: SLATE_COLORS.running,
    pointerEvents: 'none',
  },
  readyBox: {borderColor: SLATE_COLORS.ready},
});
