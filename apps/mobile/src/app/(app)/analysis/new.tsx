export { NewAnalysisScreen as default } from '@/features/form-check/new-analysis-screen';
