import {useCallback, useEffect, useState} from 'react';
import type {Entry} from '../../models';
import {useServices} from '../generic/services';

interface LogSnapshot {
  status: 'loading' | 'loaded' | 'failed';
  /** Empty unless `status` is `loaded`. */
  entries: Entry[];
}

/** Reads the log at each opening. A subscription would make every later clap pay for a closed sheet. */
export function useLogSnapshot(
  projectId: string,
  isVisible: boolean,
): LogSnapshot & {readSnapshot(): void} {
  const {log} = useServices();
  const [snapshot, setSnapshot] = useState<LogSnapshot>({status: 'loading', entries: []});
  const readSnapshot = useCallback(() => {
    setSnapshot({status: 'loading', entries: []});
    log.readEntries(projectId).then(
      entries => setSnapshot({status: 'loaded', entries}),
      () => setSnapshot({status: 'failed', entries: []}),
    );
  }, [log, projectId]);
  useEffect(() => {
    if (isVisible) {
      readSnapshot();
    }
  }, [isVisible, readSnapshot]);
  return {...snapshot, readSnapshot};
}
