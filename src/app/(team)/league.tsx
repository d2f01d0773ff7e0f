export { LeagueScreen as default } from '@/features/league/screens/LeagueScreen';
