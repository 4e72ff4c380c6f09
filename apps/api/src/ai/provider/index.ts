export * from './ai-settings';
export * from './provider-ai';
