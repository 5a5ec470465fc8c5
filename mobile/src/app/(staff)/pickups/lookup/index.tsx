export { LookupChildScreen as default } from '@/screens/pickups/lookup-screens';
