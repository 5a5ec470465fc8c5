export { TermDatesScreen as default } from '@/screens/settings/term-dates-screen';
