export { NewListingScreen as default } from '@/features/listings/screens/NewListingScreen';
