export { PlanCompletionScreen as default } from '@/screens/PlanCompletionScreen';
