export { CoachChatScreen as default } from '@/screens/CoachChatScreen';
