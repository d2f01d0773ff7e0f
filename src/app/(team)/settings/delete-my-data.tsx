export { DeleteMyDataScreen as default } from '@/features/account/screens/DeleteMyDataScreen';
