export { FamilyPickupScreen as default } from '@/screens/pickup-people/family-pickup';
