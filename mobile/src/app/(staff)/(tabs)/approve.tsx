export { ApprovalQueueScreen as default } from '@/screens/reports/approval-queue-screen';
