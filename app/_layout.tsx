export { RootLayout as default } from '@/components/shell/RootLayout';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';
