export { FormCheckScreen as default } from '@/features/form-check/form-check-screen';
