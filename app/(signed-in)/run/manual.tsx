export { ManualRunScreen as default } from '@/screens/ManualRunScreen';
