export { ProjectsScreen as default } from '@/features/listings/screens/ProjectsScreen';
