export { GeneratingScreen as default } from '@/screens/GeneratingScreen';
