export { SessionRenewalScreen as default } from '@/screens/SessionRenewalScreen';
