export { PrivacyNoticeScreen as default } from '@/screens/privacy/privacy-notice-screen';
