export { PostRunScreen as default } from '@/screens/PostRunScreen';
