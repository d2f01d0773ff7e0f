export { ListingDetailScreen as default } from '@/features/listings/screens/ListingDetailScreen';
