export { CodeSignInScreen as default } from '@/screens/CodeSignInScreen';
