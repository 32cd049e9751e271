export { LiveRunScreen as default } from '@/screens/LiveRunScreen';
