import {useMemo, useState} from 'react';
import {useStore} from 'zustand';
import type {Entry, FrameRate, Project} from '../../models';
import {
  type DateRange,
  type ExportPreferences,
  type ExportRequest,
  filterShootDays,
  isProFormat,
} from '../../services/export';
import {splitShootDays} from '../../services/log';
import {getFrameRate, parseTimecode} from '../../services/timecode';
import {useServices} from '../generic/services';
import {useProGate} from '../paywall/useProGate';

/** The choices that apply to one export and are not remembered. */
interface ExportFields {
  dateRange?: DateRange;
  /** True while the form shows separate pickers for the first and the last date. */
  isCustomRange: boolean;
  reelName: string;
  clapEntryId?: string;
  /** Applies to the clap with `clapEntryId` only. */
  flashText: string;
}

export interface ExportForm extends ExportFields, ExportPreferences {
  frameRate: FrameRate;
  /** The log's shoot days, ascending. */
  dates: string[];
  /** The claps in `dateRange`, oldest first. */
  claps: Entry[];
  /** False for YouTube chapters, which count from the clap. */
  needsFlashPosition: boolean;
  /** Selects and positions the entries. Null while the form is incomplete. */
  request: ExportRequest | null;
  updateFields(changes: Partial<ExportFields>): void;
  updatePreferences(changes: Partial<ExportPreferences>): void;
}

export function useExportForm(project: Project, entries: Entry[]): ExportForm {
  const {store, updatePreferences} = useServices().exports;
  const preferences = useStore(store);
  const {isPro} = useProGate();
  const [fields, setFields] = useState<ExportFields>({
    isCustomRange: false,
    reelName: '',
    flashText: '',
  });

  const days = useMemo(() => splitShootDays(entries), [entries]);
  const dates = useMemo(() => [...new Set(days.map(({date}) => date))].sort(), [days]);
  // A chosen day disappears when its entries are deleted between two openings.
  const dateRange =
    fields.dateRange && Object.values(fields.dateRange).every(date => dates.includes(date))
      ? fields.dateRange
      : undefined;
  const claps = useMemo(
    () =>
      filterShootDays(days, dateRange).flatMap(day =>
        day.entries.filter(({type}) => type === 'clap'),
      ),
    [days, dateRange],
  );

  const {alignmentMode, hasCameraKeptRolling} = preferences;
  const format = isProFormat(preferences.format) && !isPro ? 'pdf' : preferences.format;
  const frameRate = getFrameRate(project);
  const needsFlashPosition = format !== 'youtubeChapters';
  const defaultClap = claps.at(needsFlashPosition ? -1 : 0);
  const clapEntryId = (claps.find(({id}) => id === fields.clapEntryId) ?? defaultClap)?.id;
  const flashText = clapEntryId === fields.clapEntryId ? fields.flashText : '';
  const flashFrameIndex = needsFlashPosition ? parseTimecode(flashText, frameRate) : 0;

  const request = useMemo(() => {
    const selection = {format, project, entries, dateRange};
    if (alignmentMode === 'timecode') {
      return entries.length > 0 ? selection : null;
    }
    return clapEntryId !== undefined && flashFrameIndex !== null
      ? {...selection, alignment: {clapEntryId, flashFrameIndex, hasCameraKeptRolling}}
      : null;
  }, [
    format,
    project,
    entries,
    dateRange,
    alignmentMode,
    clapEntryId,
    flashFrameIndex,
    hasCameraKeptRolling,
  ]);

  return {
    ...preferences,
    ...fields,
    dateRange,
    flashText,
    format,
    clapEntryId,
    frameRate,
    dates,
    claps,
    needsFlashPosition,
    request,
    updateFields: changes => setFields(current => ({...current, ...changes})),
    updatePreferences,
  };
}
