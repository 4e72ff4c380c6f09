export { askCoach } from './ask-coach';
export { CoachProse } from './coach-prose';
export { confirmAiUse } from './confirm-ai-use';
export { TypingIndicator } from './typing-indicator';
