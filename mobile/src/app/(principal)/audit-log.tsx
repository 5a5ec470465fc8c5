export { AuditLogScreen as default } from '@/screens/audit/audit-log-screen';
