export * from './frameCount';
export * from './frameRate';
export * from './timecodeText';
