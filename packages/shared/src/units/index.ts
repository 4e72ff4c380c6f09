export * from './quantities';
export * from './typed-numbers';
export * from './wording';
