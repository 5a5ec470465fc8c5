export { NewPickupPersonScreen as default } from '@/screens/pickup-people/person-form-screens';
