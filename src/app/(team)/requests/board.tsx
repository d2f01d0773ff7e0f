export { RequestBoardScreen as default } from '@/features/board/screens/RequestBoardScreen';
