export { PerformanceScreen as default } from '@/features/performance/screens/PerformanceScreen';
