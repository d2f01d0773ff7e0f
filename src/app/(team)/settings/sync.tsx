export { SyncScreen as default } from '@/features/changes/screens/SyncScreen';
