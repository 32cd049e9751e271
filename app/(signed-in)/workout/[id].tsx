export { WorkoutDetailScreen as default } from '@/screens/WorkoutDetailScreen';
