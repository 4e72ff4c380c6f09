export * from './catalogue';
export * from './contracts';
export * from './dates';
export * from './form-changes';
export * from './training';
export * from './units';
