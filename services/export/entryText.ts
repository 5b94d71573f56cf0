import {toSingleLine} from './singleLine';
import type {ExportLabels} from './labels';
import type {ExportEntry} from './request';

/** Joins the parts that are not empty. */
export function joinParts(parts: (string | false | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns `Scene 12A`, or an empty string without a value. */
export function formatLabelled(label: string, value: string | number | undefined): string {
  return value ? `${label} ${value}` : '';
}

/** Returns `Clap 27`, `Note` or `Good Take`. */
export function formatEntryType({type, clapNumber}: ExportEntry, labels: ExportLabels): string {
  return (type === 'clap' && formatLabelled(labels.types.clap, clapNumber)) || labels.types[type];
}

export function formatSceneAndTake({scene, take}: ExportEntry, labels: ExportLabels): string {
  const sceneText = formatLabelled(labels.scene, scene && toSingleLine(scene));
  const takeText = formatLabelled(sceneText ? labels.takeAfterScene : labels.take, take);
  return joinParts([sceneText, takeText], ' ');
}

/** Returns `Tail slate, MOS` for a clap, and `Chapter 2, Part 1` for a marker that changed those. */
export function formatEntryAttributes(entry: ExportEntry, labels: ExportLabels): string {
  return joinParts(
    entry.type === 'nextPart' || entry.type === 'nextChapter'
      ? [formatLabelled(labels.chapter, entry.chapter), formatLabelled(labels.part, entry.part)]
      : [entry.isTailSlate && labels.tailSlate, entry.isMos && labels.mos],
    ', ',
  );
}

/** Returns `MM:SS`, or `H:MM:SS` from one hour. */
export function formatSeconds(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const fields = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60];
  return (hours ? `${hours}:` : '') + fields.map(field => String(field).padStart(2, '0')).join(':');
}
