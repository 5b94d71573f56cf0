import {useFocusEffect} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, Text, View} from 'react-native';
import {useStore} from 'zustand';
import {getSlateFace} from '../../services/slate';
import {CORNER_RADIUS, layout, SLATE_COLORS} from '../../stylesheets';
import {FailureNotice} from '../generic/FailureNotice';
import {Icon, type IconSource} from '../generic/Icon';
import {useRootNavigation} from '../generic/navigation';
import {useCurrentProject, useServices} from '../generic/services';
import {SwipeTarget} from '../generic/SwipeTarget';
import {useShowToast} from '../generic/Toast';
import {Touchable} from '../generic/Touchable';
import {useAction} from '../generic/useAction';
import {useLayoutSize} from '../generic/useLayoutSize';
import {useSheet} from '../generic/useSheet';
import {useWakeLock} from '../generic/useWakeLock';
import {getLoggedMessage, listSceneAndTake} from '../log/entryText';
import {RouteFrame} from '../navigation/RouteFrame';
import {FailedClapNotice} from './FailedClapNotice';
import {Flash} from './Flash';
import {SlateBoard} from './SlateBoard';
import {SlateOptionsSheet} from './SlateOptionsSheet';
import {useTouchTaps} from './useTouchTaps';

const DIMMED_BRIGHTNESS = 0.25;

function EdgeButton({
  icon,
  label,
  onPress,
}: {
  icon: IconSource;
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[layout.centered, styles.edgeButton]}>
      <Icon source={icon} color="onNavigationBar" size={22} />
      <Text maxFontSizeMultiplier={1.2} style={styles.text}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ClapScreen(): ReactNode {
  const {t} = useTranslation();
  const {audio, display, projects, settings, slate} = useServices();
  const navigation = useRootNavigation();
  const project = useCurrentProject();
  const slateState = useStore(slate.store);
  const isBeepAudible = useStore(audio.store, state => state.beepRoute === 'speaker');
  const brightness = useStore(settings.store, state =>
    state.isSlateDimmed ? DIMMED_BRIGHTNESS : 1,
  );
  const {width, height, onLayout} = useLayoutSize();
  const optionsSheet = useSheet();
  const action = useAction();
  const tapHandlers = useTouchTaps(() => project && slate.triggerClap(project));
  const showToast = useShowToast();
  // A confirmation carries another timecode, which must not be filmed with the slate.
  useEffect(() => showToast(null), [showToast]);
  useWakeLock();
  useFocusEffect(useCallback(() => display.overrideBrightness(brightness), [brightness, display]));
  useFocusEffect(audio.acquireOutput);
  if (!project) {
    return null;
  }

  const face = getSlateFace(slateState, project);
  const isLandscape = width > height;
  const hint = t(isBeepAudible ? 'slate.tapHint' : 'slate.beepInaudible');
  return (
    <View onLayout={onLayout} style={layout.fill}>
      <StatusBar hidden />
      <RouteFrame backgroundColor={SLATE_COLORS.background}>
        <View style={[layout.fill, isLandscape && styles.row]}>
          <View style={styles.main}>
            <SwipeTarget
              aria-label={t('clock.actions.clap')}
              accessibilityHint={listSceneAndTake(
                {scene: project.currentScene, take: project.currentTake},
                t,
              ).join(', ')}
              direction="down"
              {...tapHandlers}
              onSwipe={navigation.goBack}
              containerStyle={layout.fill}
              style={layout.fill}>
              <SlateBoard project={project} face={face} />
            </SwipeTarget>
            <Text
              role="status"
              aria-live="polite"
              maxFontSizeMultiplier={1.2}
              numberOfLines={2}
              style={[styles.text, isLandscape ? styles.landscapeStatus : styles.portraitStatus]}>
              {face.heldEntry ? getLoggedMessage(face.heldEntry, t) : hint}
            </Text>
            <FailedClapNotice />
            <FailureNotice action={action} />
          </View>
          <View style={[styles.edge, isLandscape ? styles.sideEdge : styles.row]}>
            <EdgeButton icon={X} label={t('common.close')} onPress={navigation.goBack} />
            <EdgeButton
              icon={SlidersHorizontal}
              label={t('slate.options')}
              onPress={optionsSheet.openSheet}
            />
            <EdgeButton
              icon={Plus}
              label={t('slate.nextTake')}
              onPress={() => action.runTask(() => projects.stepTake(project.id, 1))}
            />
          </View>
        </View>
      </RouteFrame>
      <Flash />
      <SlateOptionsSheet {...optionsSheet.controls} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  main: {flex: 1, overflow: 'hidden'},
  edge: {gap: 8, padding: 8},
  sideEdge: {width: 96},
  edgeButton: {
    flex: 1,
    gap: 2,
    padding: 6,
    borderRadius: CORNER_RADIUS,
    backgroundColor: SLATE_COLORS.control,
  },
  text: {fontSize: 13, textAlign: 'center', color: SLATE_COLORS.running},
  // A constant height keeps the board still when the text changes at a clap.
  portraitStatus: {minHeight: 34, paddingHorizontal: 8},
  landscapeStatus: {minHeight: 22},
});
