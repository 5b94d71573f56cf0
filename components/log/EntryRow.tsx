import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Entry, EntryType} from '../../models';
import type {ColorName} from '../../stylesheets';
import {formatAudioDuration} from '../../translation/formatting';
import {AppText} from '../generic/AppText';
import {ListRow} from '../generic/ListRow';
import {getEntrySummary, listSceneAndTake} from './entryText';

export const ENTRY_ICONS = {
  note: Pencil,
  voice: Play,
  goodTake: CircleCheck,
  nextPart: SkipForward,
  nextChapter: Bookmark,
};

const ENTRY_COLORS: Record<EntryType, ColorName> = {
  clap: 'accent',
  note: 'warning',
  voice: 'voice',
  goodTake: 'success',
  nextPart: 'accent',
  nextChapter: 'error',
};

interface EntryRowProps {
  entry: Entry;
  isGoodClap?: boolean;
  /** Replaces the scene, take and duration at the right. */
  figures?: string[];
}

export function EntryRow({entry, isGoodClap = false, figures}: EntryRowProps): ReactNode {
  const {t} = useTranslation();
  const {type, durationSec} = entry;
  return (
    <ListRow
      tile={type === 'clap' ? String(entry.clapNumber) : ENTRY_ICONS[type]}
      tileColor={isGoodClap ? 'success' : ENTRY_COLORS[type]}
      figures={
        figures ?? [
          ...(durationSec === undefined ? [] : [formatAudioDuration(durationSec)]),
          ...listSceneAndTake(entry, t),
        ]
      }>
      <AppText variant="timecode" maxFontSizeMultiplier={1.25}>
        {entry.tcText}
      </AppText>
      <AppText variant="detail" numberOfLines={2}>
        {getEntrySummary(entry, isGoodClap, t)}
      </AppText>
    </ListRow>
  );
}
