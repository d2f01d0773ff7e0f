export { RecentlyDeletedScreen as default } from '@/features/deleted/screens/RecentlyDeletedScreen';
