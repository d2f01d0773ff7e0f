export { InboxScreen as default } from '@/features/alerts/screens/InboxScreen';
