export { RunHistoryScreen as default } from '@/screens/RunHistoryScreen';
