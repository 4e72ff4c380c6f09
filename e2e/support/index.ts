export * from './client';
export * from './server-process';
export * from './test-server';
export * from './test-storage';
