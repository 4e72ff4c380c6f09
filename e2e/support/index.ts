export * from './client';
export * from './test-server';
export * from './test-storage';
