export { GeneratePlanScreen as default } from '@/features/coach/plan/generate-plan-screen';
