export { TemplateListScreen as default } from '@/screens/templates/template-list-screen';
