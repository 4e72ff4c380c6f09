export * from './sparkline';
export * from './time-chart';
export * from './use-range';
export * from './week-chart';
