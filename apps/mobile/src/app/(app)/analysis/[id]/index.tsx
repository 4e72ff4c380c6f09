export { AnalysisScreen as default } from '@/features/analysis/analysis-screen';
