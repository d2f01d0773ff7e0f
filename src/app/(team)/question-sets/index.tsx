export { QuestionSetsScreen as default } from '@/features/questions/screens/QuestionSetsScreen';
