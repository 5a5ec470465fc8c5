export { CopyTemplateScreen as default } from '@/screens/templates/template-builder-screens';
