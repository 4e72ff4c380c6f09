export * from './analysis-facts';
export * from './compare-measurements';
