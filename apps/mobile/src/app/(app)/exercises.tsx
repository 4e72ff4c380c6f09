export { ExercisePickerScreen as default } from '@/features/exercises/exercise-picker-screen';
