export { FirstDownloadScreen as default } from '@/features/account/first-download-screen';
