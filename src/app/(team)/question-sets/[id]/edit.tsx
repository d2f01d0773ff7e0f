export { EditQuestionSetScreen as default } from '@/features/questions/screens/EditQuestionSetScreen';
