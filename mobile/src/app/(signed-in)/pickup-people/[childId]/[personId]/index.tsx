export { PickupPersonScreen as default } from '@/screens/pickup-people/person-screen';
