export { CountdownScreen as default } from '@/features/warmup/countdown-screen';
