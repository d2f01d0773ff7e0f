export { SignInScreen as default } from '@/auth/screens/SignInScreen';
