export { DuplicatesScreen as default } from '@/features/duplicates/screens/DuplicatesScreen';
