export { RootLayout as default } from '@/navigation/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/crash/CrashScreen';
