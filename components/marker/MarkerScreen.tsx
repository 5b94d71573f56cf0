import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LoggedMarker, MarkerType} from '../../services/log';
import {getSlatedTake} from '../../services/projects';
import {layout} from '../../stylesheets';
import {SceneTakeControls} from '../clock/SceneTakeControls';
import {Hint} from '../generic/AppText';
import {Button, type ButtonProps} from '../generic/Button';
import {Counter, Tile} from '../generic/Counter';
import {FailureNotice} from '../generic/FailureNotice';
import {Notice} from '../generic/Notice';
import {Page} from '../generic/Page';
import {RunningTimecode} from '../generic/RunningTimecode';
import {useCurrentProject, useServices} from '../generic/services';
import {useAction} from '../generic/useAction';
import {useIsCompact} from '../generic/useLayoutSize';
import {useWakeLock} from '../generic/useWakeLock';
import {ENTRY_ICONS} from '../log/EntryRow';
import {getLoggedMessage} from '../log/entryText';
import {useProGate} from '../paywall/useProGate';

export function MarkerScreen(): ReactNode {
  const {t} = useTranslation();
  const {log} = useServices();
  const project = useCurrentProject();
  const isCompact = useIsCompact();
  const {requirePro} = useProGate();
  const action = useAction();
  const [marker, setMarker] = useState<LoggedMarker | null>(null);
  useWakeLock();
  if (!project) {
    return null;
  }
  const {id: projectId, currentTake} = project;
  const slatedTake = getSlatedTake(project, project.currentScene);

  function getButtonProps(type: MarkerType, take?: number): ButtonProps {
    return {
      icon: ENTRY_ICONS[type],
      label: t(`log.types.${type}`),
      onPress: () =>
        requirePro(() =>
          action.runTask(() => log.logMarker(projectId, type, take).then(setMarker)),
        ),
    };
  }

  function undoMarker(loggedMarker: LoggedMarker): void {
    setMarker(null);
    void action.runTask(() => log.undoMarker(loggedMarker));
  }

  const counterButtonProps = {
    variant: 'secondary',
    size: isCompact ? 'regular' : 'large',
    style: layout.fill,
  } as const;
  const footer = (
    <>
      <FailureNotice action={action} />
      {marker && !action.failure && (
        <Notice
          tone="success"
          message={getLoggedMessage(marker.entry, t)}
          action={{label: t('common.undo'), onPress: () => undoMarker(marker)}}
        />
      )}
      <View style={layout.columns}>
        <Button {...counterButtonProps} {...getButtonProps('nextChapter')} />
        <Button {...counterButtonProps} {...getButtonProps('nextPart')} />
      </View>
      <Button
        variant="success"
        size={isCompact ? 'large' : 'huge'}
        {...getButtonProps('goodTake')}
      />
    </>
  );
  return (
    <Page title={t('clock.actions.marker')} footer={footer}>
      <RunningTimecode />
      <SceneTakeControls project={project} />
      {slatedTake > 0 && currentTake === slatedTake + 1 && (
        <Notice
          tone="warning"
          message={t('log.unslatedTake', {number: currentTake})}
          action={{
            ...getButtonProps('goodTake', slatedTake),
            label: t('log.markTake', {number: slatedTake}),
          }}
        />
      )}
      <View style={layout.columns}>
        <Tile>
          <Counter label={t('common.chapter')} value={String(project.chapter)} />
        </Tile>
        <Tile>
          <Counter label={t('common.part')} value={String(project.part)} />
        </Tile>
      </View>
      <Hint>{t('log.markerHint')}</Hint>
    </Page>
  );
}
