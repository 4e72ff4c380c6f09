export { EditWarmupScreen as default } from '@/features/warmup/edit-warmup-screen';
