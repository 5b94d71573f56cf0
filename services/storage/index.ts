export * from './keys';
export * from './migrations';
export * from './recordStore';
