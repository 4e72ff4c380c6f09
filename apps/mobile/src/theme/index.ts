export * from './palette';
export * from './scale';
export * from './typography';
export * from './use-theme';
