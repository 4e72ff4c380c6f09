export { OpenWorkoutScreen as default } from '@/features/workout/open-workout-screen';
