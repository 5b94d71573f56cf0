import type {TFunction} from 'i18next';
import {MINUTE_MS} from '../services/timecode';

/** Returns whole minutes, with hours from 60 on: `42 min`, `2 h 14 min`. */
export function formatElapsedTime(durationMs: number, t: TFunction): string {
  const minutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  return minutes < 60
    ? t('common.duration.minutes', {minutes})
    : t('common.duration.hours', {hours: Math.floor(minutes / 60), minutes: minutes % 60});
}

/** Returns `M:SS`. */
export function formatAudioDuration(durationSec: number): string {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
