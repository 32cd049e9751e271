export { PlanPauseScreen as default } from '@/screens/PlanPauseScreen';
