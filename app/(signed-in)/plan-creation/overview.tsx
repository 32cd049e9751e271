export { PlanOverviewScreen as default } from '@/screens/PlanOverviewScreen';
