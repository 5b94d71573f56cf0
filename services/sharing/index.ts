export * from './fileNames';
export * from './sharingService';
