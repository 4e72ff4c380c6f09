export { AllLiftsScreen as default } from '@/features/strength/all-lifts-screen';
