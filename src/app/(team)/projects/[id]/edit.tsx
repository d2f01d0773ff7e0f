export { EditProjectScreen as default } from '@/features/listings/screens/EditProjectScreen';
