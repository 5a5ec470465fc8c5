export { BabyClassScreen as default } from '@/screens/baby-reports/baby-class-screen';
