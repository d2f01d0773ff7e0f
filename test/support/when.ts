export { when } from '@/utils/when';
