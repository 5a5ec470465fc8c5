import { formatLongDate, getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import type { PdfContent } from '../reports/report-definition.ts';
import type { FormattedIncident } from './schemas.ts';

export interface IncidentPdfContent
  extends
    PdfContent,
    Pick<FormattedIncident, 'childName' | 'isAbuseSuspected' | 'sections' | 'bodyPoints' | 'photos' | 'signatures'> {
  language: Language;
  details: string;
}

export function buildIncidentPdfContent(incident: FormattedIncident, language: Language): IncidentPdfContent {
  const t = getTranslator(language);
  const {
    childName,
    className,
    typeLabel,
    severity,
    date,
    isAbuseSuspected,
    sections,
    bodyPoints,
    photos,
    signatures,
  } = incident;
  const subtitle = [t('incidents.title'), date && formatLongDate(date, language)].filter(Boolean).join(' · ');
  return {
    language,
    title: `${childName} · ${subtitle}`,
    subtitle,
    details: [className, typeLabel, severity && t(`incidentForm.options.${severity}`)].filter(Boolean).join(' · '),
    imageIds: [...photos, ...signatures].map(({ mediaId }) => mediaId),
    childName,
    isAbuseSuspected,
    sections,
    bodyPoints,
    photos,
    signatures,
  };
}
