export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';
export { RootLayout as default } from '@/screens/layouts/RootLayout';
