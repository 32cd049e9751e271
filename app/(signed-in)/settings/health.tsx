export { HealthSettingsScreen as default } from '@/screens/HealthSettingsScreen';
