export { ConsentScreen as default } from '@/screens/ConsentScreen';
