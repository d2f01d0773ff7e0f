export { ListingsScreen as default } from '@/features/listings/screens/ListingsScreen';
