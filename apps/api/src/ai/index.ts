export * from './ai-client';
export * from './ai-error';
export type * from './briefs';
export * from './checked-plan';
export * from './guardrails';
