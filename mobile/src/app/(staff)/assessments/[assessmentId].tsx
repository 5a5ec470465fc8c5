export { AssessmentEditorScreen as default } from '@/screens/assessment-editor/assessment-editor-screen';
