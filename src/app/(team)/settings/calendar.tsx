export { CalendarLinksScreen as default } from '@/features/calendarLinks/screens/CalendarLinksScreen';
