import type {Settings} from '../../models';
import type {AudioRoute, OutputChannel} from '../../platform/audio';

export const MIC_ATTENUATION_DB = 20;

export function isCableRoute(route: AudioRoute): route is AudioRoute & {kind: 'wired' | 'usb'} {
  return route.kind === 'wired' || route.kind === 'usb';
}

/** Returns the peak level, in dBFS, of everything that is sent to a camera. */
export function getCableLevelDb({ltcLevelDb, isLtcMicLevel}: Settings): number {
  return ltcLevelDb - (isLtcMicLevel ? MIC_ATTENUATION_DB : 0);
}

/** Returns the channels that none of `usedChannels` reaches, or null. */
export function findSpareChannel(
  route: AudioRoute,
  usedChannels: OutputChannel[],
): OutputChannel | null {
  if (usedChannels.length === 0) {
    return 'both';
  }
  if (route.isMono || usedChannels[0] === 'both' || new Set(usedChannels).size > 1) {
    return null;
  }
  return usedChannels[0] === 'left' ? 'right' : 'left';
}
