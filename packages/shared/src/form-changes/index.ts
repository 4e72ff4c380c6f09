export * from './analysis-facts';
export * from './compare-measurements';
export * from './describe-analysis';
