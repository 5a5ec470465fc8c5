export { NewClassScreen as default } from '@/screens/classes/class-form-screens';
