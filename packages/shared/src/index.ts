export * from './contracts';
export * from './dates';
export * from './units';
