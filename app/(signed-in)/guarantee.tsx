export { GuaranteeScreen as default } from '@/screens/GuaranteeScreen';
