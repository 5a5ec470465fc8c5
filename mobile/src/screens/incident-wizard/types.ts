import type { IncidentField, IncidentForm, IncidentSection } from '@/api/types';
import type { IncidentEditor } from '@/hooks/use-incident-draft';

export interface SectionProps {
  editor: IncidentEditor;
  form: IncidentForm;
  section: IncidentSection;
}

export interface WizardFieldProps extends SectionProps {
  field: IncidentField;
  errorMessage: string | undefined;
}
