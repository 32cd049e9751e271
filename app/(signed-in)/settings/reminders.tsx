export { ReminderSettingsScreen as default } from '@/screens/ReminderSettingsScreen';
