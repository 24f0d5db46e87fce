export { CrashPage as ErrorBoundary } from '@/components/root/CrashPage';
export { RootLayout as default } from '@/components/root/RootLayout';
