export { PlanScreen as default } from '@/screens/settings/plan-screen';
