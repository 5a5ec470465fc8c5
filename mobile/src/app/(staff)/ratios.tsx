export { RatiosScreen as default } from '@/screens/ratios/ratios-screen';
