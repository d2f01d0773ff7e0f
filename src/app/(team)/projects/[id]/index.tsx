export { ProjectDetailScreen as default } from '@/features/listings/screens/ProjectDetailScreen';
