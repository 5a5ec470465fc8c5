export { RolloverScreen as default } from '@/screens/rollover/rollover-screen';
