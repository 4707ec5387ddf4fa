export { ErrorScreen as ErrorBoundary } from '@/screens/error/ErrorScreen';
export { RootLayout as default } from '@/screens/shell/RootLayout';
