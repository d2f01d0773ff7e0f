export { EditRequestScreen as default } from '@/features/requests/screens/EditRequestScreen';
