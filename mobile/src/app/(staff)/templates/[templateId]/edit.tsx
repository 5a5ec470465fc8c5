export { EditTemplateScreen as default } from '@/screens/templates/template-builder-screens';
