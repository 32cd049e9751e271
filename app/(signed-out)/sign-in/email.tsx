export { EmailSignInScreen as default } from '@/screens/EmailSignInScreen';
