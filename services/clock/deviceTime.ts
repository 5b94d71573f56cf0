import type {DeviceTime} from '../../models';
import type {Clocks} from '../../platform/clocks';

export function readDeviceTime(clocks: Clocks): DeviceTime {
  return {
    monotonicMs: clocks.getMonotonicMs(),
    utcMs: clocks.getUtcMs(),
    bootId: clocks.getBootId(),
  };
}
