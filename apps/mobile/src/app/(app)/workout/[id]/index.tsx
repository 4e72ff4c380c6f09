export { WorkoutScreen as default } from '@/features/log/workout-screen';
