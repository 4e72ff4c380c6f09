export { EditWorkoutScreen as default } from '@/features/workout/edit-workout-screen';
