export * from './calendar';
export * from './standings';
