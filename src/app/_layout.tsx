export { RootLayout as default } from '@/navigation/RootLayout';
export { ErrorScreen as ErrorBoundary } from '@/navigation/ErrorScreen';
