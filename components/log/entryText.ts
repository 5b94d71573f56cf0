import type {TFunction} from 'i18next';
import type {Entry} from '../../models';

/** Returns the type, with the number of a clap, part or chapter: `Clap 27`, `Chapter 2`, `Good Take`. */
export function getEntryName({type, clapNumber, chapter, part}: Entry, t: TFunction): string {
  switch (type) {
    case 'clap':
      return t('log.clapNumber', {number: clapNumber});
    case 'nextPart':
      return t('log.partNumber', {number: part});
    case 'nextChapter':
      return t('log.chapterNumber', {number: chapter});
    default:
      return t(`log.types.${type}`);
  }
}

export function listSlateFlags(
  {isTailSlate, isMos}: Pick<Entry, 'isTailSlate' | 'isMos'>,
  t: TFunction,
): string[] {
  return [...(isTailSlate ? [t('slate.tailSlate')] : []), ...(isMos ? [t('slate.mos')] : [])];
}

/** Returns the text line of a row. */
export function getEntrySummary(entry: Entry, isGoodClap: boolean, t: TFunction): string {
  const {type, text, transcriptStatus} = entry;
  if (type !== 'note' && type !== 'voice') {
    return [getEntryName(entry, t), isGoodClap && t('log.good'), ...listSlateFlags(entry, t), text]
      .filter(Boolean)
      .join(' · ');
  }
  if (text === undefined && (transcriptStatus === 'pending' || transcriptStatus === 'failed')) {
    return t(transcriptStatus === 'pending' ? 'log.transcribing' : 'log.transcriptFailed');
  }
  return text ?? getEntryName(entry, t);
}

export function listSceneAndTake(
  {scene, take}: Pick<Entry, 'scene' | 'take'>,
  t: TFunction,
): string[] {
  return [
    ...(scene === undefined ? [] : [t('log.sceneName', {scene})]),
    ...(take === undefined ? [] : [t('log.takeNumber', {number: take})]),
  ];
}

export function getLoggedMessage(entry: Entry, t: TFunction): string {
  return t('log.logged', {name: getEntryName(entry, t), timecode: entry.tcText});
}
