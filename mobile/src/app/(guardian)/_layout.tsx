export { StackLayout as default } from '@/screens/root/stack-layout';
