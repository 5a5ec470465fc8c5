export { DeletionRequestScreen as default } from '@/screens/deletion-requests/request-screen';
