export { ErrorBoundaryScreen as ErrorBoundary } from '@/screens/root/error-boundary-screen';
export { AppLayout as default } from '@/screens/root/app-layout';
