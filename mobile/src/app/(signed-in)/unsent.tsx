export { UnsentScreen as default } from '@/screens/outbox/unsent-screen';
