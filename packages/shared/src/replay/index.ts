export * from './framing';
export * from './moments';
