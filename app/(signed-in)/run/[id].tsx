export { RunDetailScreen as default } from '@/screens/RunDetailScreen';
