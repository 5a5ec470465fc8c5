export { NewObservationScreen as default } from '@/screens/observations/new-observation-screen';
