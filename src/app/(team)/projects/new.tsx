export { NewProjectScreen as default } from '@/features/listings/screens/NewProjectScreen';
