export { BabyTimelineScreen as default } from '@/screens/baby-reports/baby-timeline-screen';
