export { ReportsScreen as default } from '@/features/report/reports-screen';
