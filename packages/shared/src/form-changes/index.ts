export * from './compare-measurements';
