export { NewTemplateScreen as default } from '@/screens/templates/template-builder-screens';
