export { QuizScreen as default } from '@/screens/QuizScreen';
