export * from './errors';
export * from './query-client';
export * from './request';
export * from './session';
