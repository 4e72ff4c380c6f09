export { askCoach } from './ask-coach';
export { confirmAiUse } from './confirm-ai-use';
export { TypingIndicator } from './typing-indicator';
