export { DevicesScreen as default } from '@/features/account/screens/DevicesScreen';
