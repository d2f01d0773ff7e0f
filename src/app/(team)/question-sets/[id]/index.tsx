export { AnalysisScreen as default } from '@/features/questions/screens/AnalysisScreen';
