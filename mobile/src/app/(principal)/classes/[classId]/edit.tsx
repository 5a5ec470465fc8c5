export { EditClassScreen as default } from '@/screens/classes/class-form-screens';
