export { IntakeScreen as default } from '@/features/intake/screens/IntakeScreen';
