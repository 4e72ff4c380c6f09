export * from './kits';
export * from './load-bar';
