export { SiteScreen as default } from '@/features/body/site-screen';
