export * from './countdown';
export * from './routines';
export * from './steps';
