export * from './entry';
export * from './frameRate';
export * from './project';
export * from './settings';
