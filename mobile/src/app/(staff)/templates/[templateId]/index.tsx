export { TemplateScreen as default } from '@/screens/templates/template-screen';
