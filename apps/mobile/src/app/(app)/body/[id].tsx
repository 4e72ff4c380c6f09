export { BodyEntryScreen as default } from '@/features/body/body-entry-screen';
