export { LiftScreen as default } from '@/features/strength/lift-screen';
