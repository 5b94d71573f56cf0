import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Film from 'lucide-react-native/icons/film';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Project} from '../../models';
import {formatFrameRate, getFrameRate} from '../../services/timecode';
import {MIN_TARGET_SIZE} from '../../stylesheets';
import {AppText, Hint} from '../generic/AppText';
import {IconButton} from '../generic/Button';
import {ListRow} from '../generic/ListRow';
import {useCurrentProject} from '../generic/services';
import {Sheet} from '../generic/Sheet';
import {Touchable} from '../generic/Touchable';
import {useRateChangeGuard} from './useRateChangeGuard';

interface ProjectRowProps {
  project: Project;
  onSelect(project: Project): void;
  onOpenActions(project: Project): void;
}

export function ProjectRow({project, onSelect, onOpenActions}: ProjectRowProps): ReactNode {
  const {t, i18n} = useTranslation();
  const isCurrent = useCurrentProject()?.id === project.id;
  const guard = useRateChangeGuard(project, () => onSelect(project));
  const openIcon = isCurrent ? Check : Film;
  const details = [
    formatFrameRate(getFrameRate(project)),
    t('log.entryCount', {count: project.entryCount}),
    new Date(project.createdAt).toLocaleDateString(i18n.language, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
  ];
  return (
    <View>
      <Touchable onPress={project.archived ? () => onOpenActions(project) : guard.requestChange}>
        <ListRow
          tile={project.archived ? Archive : openIcon}
          tileColor={isCurrent ? 'accent' : 'secondaryText'}>
          {isCurrent && (
            <AppText variant="caption" color="accent">
              {t('projects.current')}
            </AppText>
          )}
          <AppText variant="label" numberOfLines={2} style={styles.text}>
            {project.name}
          </AppText>
          <Hint style={styles.text}>{details.join(' · ')}</Hint>
        </ListRow>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={t('projects.actions', {name: project.name})}
        onPress={() => onOpenActions(project)}
        style={styles.actions}
      />
      {guard.confirmation && (
        <Sheet
          isVisible
          title={t('projects.rateChange.title')}
          footer={guard.confirmation}
          onClose={guard.cancelChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {marginRight: MIN_TARGET_SIZE / 2},
  actions: {position: 'absolute', top: 0, right: -8, bottom: 0},
});
