import CircleAlert from 'lucide-react-native/icons/circle-alert';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import {type ReactNode, useCallback, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Entry} from '../../models';
import {createLogView, type LogState} from '../../services/log';
import {layout, PAGE_PADDING} from '../../stylesheets';
import {getSearchLabels} from '../../translation/searchLabels';
import {EmptyState} from '../generic/EmptyState';
import {FailureNotice} from '../generic/FailureNotice';
import {InvalidRecordsNotice} from '../generic/InvalidRecordsNotice';
import {ListTotals} from '../generic/ListRow';
import {useRootNavigation} from '../generic/navigation';
import {Spinner} from '../generic/Progress';
import {useFocusedStore, useServices} from '../generic/services';
import {useAction} from '../generic/useAction';
import {useSheet} from '../generic/useSheet';
import {EntrySheet} from './EntrySheet';
import {EMPTY_FILTER, type FilterInput, LogFilters, TYPE_FILTERS} from './LogFilters';
import {LogList} from './LogList';
import {UndoNotices} from './UndoNotices';

function ProjectLog({items, status}: LogState): ReactNode {
  const {t} = useTranslation();
  const {log} = useServices();
  const navigation = useRootNavigation();
  const action = useAction();
  const entrySheet = useSheet<Entry>();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const changeFilter = useCallback(
    (changes: Partial<FilterInput>) => setFilter(current => ({...current, ...changes})),
    [],
  );

  const view = useMemo(() => createLogView(items), [items]);
  const {rows, totals} = useMemo(
    () =>
      view.queryRows({
        query: filter.query,
        types: TYPE_FILTERS[filter.typeFilter],
        scene: filter.scene || null,
        labels: getSearchLabels(t),
      }),
    [filter, t, view],
  );
  // The sheet follows the stored entry, so that a transcript appears when it arrives.
  const {subject} = entrySheet;
  const openEntry = useMemo(
    () => subject && (items.find(({entry}) => entry.id === subject.id)?.entry ?? subject),
    [items, subject],
  );

  const isLoading = status !== 'loaded';
  const emptyState = isLoading ? (
    <Spinner />
  ) : items.length === 0 ? (
    <EmptyState
      icon={List}
      title={t('log.empty')}
      action={{
        label: t('log.goToClock'),
        onPress: () => navigation.navigate('Home', {screen: 'Clock'}),
      }}
    />
  ) : (
    <EmptyState
      icon={Search}
      title={t('log.noMatches')}
      action={{label: t('log.clearFilters'), onPress: () => setFilter(EMPTY_FILTER)}}
    />
  );
  return (
    <View style={[layout.fill, layout.contentWidth]}>
      {items.length > 0 && (
        <LogFilters filter={filter} scenes={view.scenes} onChange={changeFilter} />
      )}
      {rows.length > 0 ? (
        <LogList
          rows={rows}
          filter={filter}
          isGoodClap={view.isGoodClap}
          onOpen={entrySheet.openSheet}
          onDelete={entry => action.runTask(() => log.deleteEntry(entry))}
        />
      ) : (
        emptyState
      )}
      <View style={styles.footer}>
        <InvalidRecordsNotice />
        <FailureNotice action={action} />
        <UndoNotices />
        {rows.length > 0 && isLoading && <Spinner />}
        {rows.length > 0 && !isLoading && (
          <ListTotals
            totals={(['entryCount', 'clapCount', 'goodTakeCount'] as const).map(key =>
              t(`log.${key}`, {count: totals[key]}),
            )}
          />
        )}
      </View>
      {openEntry && <EntrySheet key={entrySheet.key} entry={openEntry} {...entrySheet.controls} />}
    </View>
  );
}

export function LogScreen(): ReactNode {
  const {t} = useTranslation();
  const {log} = useServices();
  const state = useFocusedStore(log.store);
  const {projectId, status} = state;
  // A failure is reported through `status`.
  const loadLog = useCallback(() => log.loadLog().catch(() => undefined), [log]);
  useEffect(() => {
    if (status === 'unloaded') {
      void loadLog();
    }
  }, [loadLog, projectId, status]);

  if (projectId === null) {
    return <EmptyState icon={List} title={t('clock.noProject')} />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('log.loadFailed')}
        action={{label: t('common.tryAgain'), onPress: loadLog}}
      />
    );
  }
  return <ProjectLog key={projectId} {...state} />;
}

const styles = StyleSheet.create({
  footer: {gap: 4, paddingHorizontal: PAGE_PADDING, paddingBottom: 2},
});
