export { PlatesScreen as default } from '@/features/plates/plates-screen';
