import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {formatFrameRate} from '../../services/timecode';
import {layout, PAGE_PADDING} from '../../stylesheets';
import {FailedClapNotice} from '../clap/FailedClapNotice';
import {AppText, Hint} from '../generic/AppText';
import {Button} from '../generic/Button';
import {ListRow} from '../generic/ListRow';
import {useRootNavigation} from '../generic/navigation';
import {Page} from '../generic/Page';
import {Pill, PillButton} from '../generic/Pill';
import {RunningTimecode} from '../generic/RunningTimecode';
import {useCurrentProject, useFrameRate, useServices} from '../generic/services';
import {Touchable} from '../generic/Touchable';
import {useIsCompact, useIsShort} from '../generic/useLayoutSize';
import {useSheet} from '../generic/useSheet';
import {EntryRow} from '../log/EntryRow';
import {LtcIndicator} from '../ltc/LtcIndicator';
import {OfflineWarning} from '../paywall/SubscriptionNotices';
import {useProGate} from '../paywall/useProGate';
import {CreateProjectSheet} from '../projects/CreateProjectSheet';
import {getRejamRoute} from '../sync/jamMethods';
import {UnsavedNotesNotice} from '../voice/UnsavedNotesNotice';
import {ClockActions} from './ClockActions';
import {PhoneTimeNotices} from './PhoneTimeNotices';
import {RejamNotice} from './RejamNotice';
import {SceneTakeControls} from './SceneTakeControls';
import {SourceSheet} from './SourceSheet';
import {getSourceLabel} from './sourceText';

function LatestEntry(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const entry = useStore(useServices().log.store, state => state.latestEntry);
  return entry ? (
    <Touchable onPress={() => navigation.navigate('Home', {screen: 'Log'})}>
      <EntryRow entry={entry} figures={[t('clock.lastEntry')]} />
    </Touchable>
  ) : (
    <ListRow tile="–" tileColor="secondaryText">
      <Hint>{t('clock.nothingLogged')}</Hint>
    </ListRow>
  );
}

export function ClockScreen(): ReactNode {
  const {t} = useTranslation();
  const {clock} = useServices();
  const navigation = useRootNavigation();
  const project = useCurrentProject();
  const frameRate = useFrameRate();
  const isCompact = useIsCompact();
  const isShort = useIsShort();
  const sourceLabel = useStore(clock.store, ({sync}) => getSourceLabel(sync, frameRate, t));
  const {requirePro} = useProGate();
  const sourceSheet = useSheet();
  const createSheet = useSheet();

  return (
    <View style={[layout.fill, isShort && styles.columns]}>
      <Page>
        <View style={isCompact && styles.compactDisplay}>
          <AppText variant="title" numberOfLines={2} style={layout.centeredText}>
            {project?.name ?? t('clock.noProject')}
          </AppText>
          <RunningTimecode />
          <View style={[layout.wrap, layout.centered]}>
            <Pill isFilled label={formatFrameRate(frameRate)} />
            <PillButton label={sourceLabel} onPress={() => sourceSheet.openSheet()} />
            <LtcIndicator />
          </View>
        </View>
        <PhoneTimeNotices />
        <RejamNotice
          onRejam={() =>
            requirePro(() => navigation.navigate(getRejamRoute(clock.store.getState().sync)))
          }
        />
        <OfflineWarning />
        <FailedClapNotice />
        <UnsavedNotesNotice />
        {project ? (
          <View style={!isCompact && layout.stack}>
            <SceneTakeControls project={project} />
            <LatestEntry />
          </View>
        ) : (
          <Button label={t('projects.create')} onPress={createSheet.openSheet} />
        )}
      </Page>
      <View style={[layout.contentWidth, styles.actions, isShort && styles.sideActions]}>
        <ClockActions />
      </View>
      <SourceSheet key={sourceSheet.key} {...sourceSheet.controls} />
      <CreateProjectSheet key={createSheet.key} {...createSheet.controls} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  actions: {paddingHorizontal: PAGE_PADDING, paddingBottom: 14},
  sideActions: {width: '44%', alignSelf: 'flex-end', paddingLeft: 0},
  compactDisplay: {marginVertical: -12},
});
