import Cable from 'lucide-react-native/icons/cable';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Flag from 'lucide-react-native/icons/flag';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import type {Timestamp} from '../../models';
import {layout} from '../../stylesheets';
import {Button, type ButtonProps} from '../generic/Button';
import {useRootNavigation} from '../generic/navigation';
import {useCurrentProject, useFrameRate, useServices} from '../generic/services';
import {useIsCompact} from '../generic/useLayoutSize';
import {useSheet} from '../generic/useSheet';
import {NoteSheet} from '../note/NoteSheet';
import {useProGate} from '../paywall/useProGate';

/** Note, Voice, Marker, LTC out and Clap. */
export function ClockActions(): ReactNode {
  const {t} = useTranslation();
  const {clock, ltcOutput} = useServices();
  const navigation = useRootNavigation();
  const project = useCurrentProject();
  const frameRate = useFrameRate();
  const {isPro, requirePro} = useProGate();
  const isLtcActive = useStore(ltcOutput.store, state => state.status !== 'stopped');
  const isCompact = useIsCompact();
  const noteSheet = useSheet<Timestamp>();
  const sharedProps = {
    variant: 'secondary',
    size: isCompact ? 'regular' : 'large',
    isDisabled: !project,
    style: layout.fill,
  } as const;

  function getProProps(route: 'Voice' | 'Marker' | 'Ltc'): Omit<ButtonProps, 'label'> {
    // A running signal outlives Pro, so its Stop button must stay reachable.
    const isUnlocked = isPro || (route === 'Ltc' && isLtcActive);
    const openScreen = (): void => navigation.navigate(route);
    return {
      ...sharedProps,
      hasProPill: !isUnlocked,
      onPress: isUnlocked ? openScreen : () => requirePro(openScreen),
    };
  }

  return (
    <View style={layout.stack}>
      <View style={layout.columns}>
        <Button
          {...sharedProps}
          icon={Pencil}
          label={t('clock.actions.note')}
          onPress={() => noteSheet.openSheet(clock.createTimestamp(frameRate))}
        />
        <Button {...getProProps('Voice')} icon={Mic} label={t('clock.actions.voice')} />
      </View>
      <View style={layout.columns}>
        <Button {...getProProps('Marker')} icon={Flag} label={t('clock.actions.marker')} />
        <Button {...getProProps('Ltc')} icon={Cable} label={t('clock.actions.ltc')} />
      </View>
      <Button
        size={isCompact ? 'large' : 'huge'}
        icon={Clapperboard}
        label={t('clock.actions.clap')}
        isDisabled={!project}
        onPress={() => navigation.navigate('Clap')}
      />
      {project && noteSheet.subject && (
        <NoteSheet
          key={noteSheet.key}
          project={project}
          timestamp={noteSheet.subject}
          {...noteSheet.controls}
        />
      )}
    </View>
  );
}
