export type {DeviceTime} from './deviceTime';
export * from './entry';
export * from './frameRate';
export * from './input';
export * from './project';
export * from './range';
export * from './settings';
export * from './syncState';
