export * from './account-data';
export * from './derived-value';
export * from './device-values';
export * from './media';
export * from './profile';
export * from './records';
export * from './scheduler';
export type { Entry } from './replica';
