import Film from 'lucide-react-native/icons/film';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Project} from '../../models';
import {foldText} from '../../services/log';
import {selectProjects} from '../../services/projects';
import {RestoreButton} from '../backup/RestoreButton';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {FailureNotice} from '../generic/FailureNotice';
import {SearchField} from '../generic/Field';
import {InvalidRecordsNotice} from '../generic/InvalidRecordsNotice';
import {ListTotals} from '../generic/ListRow';
import {useRootNavigation} from '../generic/navigation';
import {Page} from '../generic/Page';
import {useFocusedStore, useServices} from '../generic/services';
import {useAction} from '../generic/useAction';
import {useSheet} from '../generic/useSheet';
import {CreateProjectSheet} from './CreateProjectSheet';
import {ProjectRow} from './ProjectRow';
import {ProjectSheet} from './ProjectSheet';

export function ProjectsScreen(): ReactNode {
  const {t} = useTranslation();
  const {projects} = useServices();
  const navigation = useRootNavigation();
  const allProjects = selectProjects(useFocusedStore(projects.store));
  const [query, setQuery] = useState('');
  const action = useAction();
  const createSheet = useSheet();
  const projectSheet = useSheet<Project>();
  const matches = allProjects.filter(({name}) => foldText(name).includes(foldText(query).trim()));

  function selectProject({id}: Project): void {
    void action.runTask(async () => {
      await projects.selectProject(id);
      navigation.navigate('Home', {screen: 'Clock'});
    });
  }

  function renderRows(isArchived: boolean): ReactNode {
    return (
      <View>
        {matches
          .filter(project => project.archived === isArchived)
          .map(project => (
            <ProjectRow
              key={project.id}
              project={project}
              onSelect={selectProject}
              onOpenActions={projectSheet.openSheet}
            />
          ))}
      </View>
    );
  }

  const footer = (
    <>
      <FailureNotice action={action} />
      <RestoreButton />
      <Button
        size="large"
        icon={Plus}
        label={t('projects.create')}
        onPress={createSheet.openSheet}
      />
    </>
  );
  const entryCount = matches.reduce((sum, project) => sum + project.entryCount, 0);
  return (
    <>
      <Page footer={footer}>
        <SearchField label={t('projects.search')} value={query} onChangeText={setQuery} />
        <InvalidRecordsNotice />
        {renderRows(false)}
        {matches.some(project => project.archived) && (
          <AppText role="heading" variant="label" color="accent">
            {t('projects.archived')}
          </AppText>
        )}
        {renderRows(true)}
        {matches.length > 0 ? (
          <ListTotals
            totals={[
              t('projects.projectCount', {count: matches.length}),
              t('log.entryCount', {count: entryCount}),
            ]}
          />
        ) : (
          <EmptyState
            icon={Film}
            title={t(allProjects.length > 0 ? 'projects.noMatches' : 'projects.empty')}
          />
        )}
      </Page>
      <CreateProjectSheet key={createSheet.key} {...createSheet.controls} />
      {projectSheet.subject && (
        <ProjectSheet
          key={projectSheet.key}
          project={projectSheet.subject}
          {...projectSheet.controls}
        />
      )}
    </>
  );
}
