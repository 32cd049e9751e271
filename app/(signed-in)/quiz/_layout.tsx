export { QuizLayout as default } from '@/screens/layouts/QuizLayout';
