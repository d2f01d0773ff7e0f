export { TeamLayout as default } from '@/navigation/TeamLayout';
