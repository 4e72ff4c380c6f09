export * from './plans';
export * from './schedule';
