export { WeekCalendarScreen as default } from '@/screens/WeekCalendarScreen';
