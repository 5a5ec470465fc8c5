export { ClassRatingScreen as default } from '@/screens/class-rating/class-rating-screen';
