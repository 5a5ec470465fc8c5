export { LookupPersonScreen as default } from '@/screens/pickups/lookup-screens';
