export { CardioScreen as default } from '@/features/cardio/cardio-screen';
