export { OwnCodeScreen as default } from '@/screens/pickup-people/family-pickup';
