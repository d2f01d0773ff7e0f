export { NewQuestionSetScreen as default } from '@/features/questions/screens/NewQuestionSetScreen';
