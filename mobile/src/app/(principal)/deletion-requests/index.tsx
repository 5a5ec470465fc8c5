export { DeletionRequestListScreen as default } from '@/screens/deletion-requests/request-list-screen';
