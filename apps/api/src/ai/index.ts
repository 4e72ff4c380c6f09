export * from './ai-client';
export * from './ai-error';
export * from './briefs';
export * from './checked-plan';
export * from './guardrails';
