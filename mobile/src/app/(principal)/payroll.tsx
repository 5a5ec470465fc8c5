export { PayrollScreen as default } from '@/screens/payroll/payroll-screen';
