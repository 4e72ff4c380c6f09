export { AiPrivacyScreen as default } from '@/features/coach/ai-privacy-screen';
