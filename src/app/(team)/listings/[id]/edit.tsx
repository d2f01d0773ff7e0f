export { EditListingScreen as default } from '@/features/listings/screens/EditListingScreen';
