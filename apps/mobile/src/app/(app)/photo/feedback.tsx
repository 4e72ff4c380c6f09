export { PhotoFeedbackScreen as default } from '@/features/compare/photo-feedback-screen';
