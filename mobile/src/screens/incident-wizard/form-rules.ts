import type { IncidentAnswer, IncidentAnswers, IncidentCondition, IncidentField, IncidentSection } from '@/api/types';
import type { IncidentDraft } from '@/hooks/use-incident-draft';
import { getSchoolDate, getSchoolTime } from '@/lib/clock';

// The server supplies the rules as data and checks them again at submission. These functions evaluate them offline.

export type SectionState = 'complete' | 'missing' | 'optional';
export type FieldProblem = 'unanswered' | 'isAuthor';

type Sections = IncidentDraft['sections'];

function isConditionMet(sections: Sections, { section, field, values, isNegated = false }: IncidentCondition): boolean {
  return values.some((value) => value === sections[section]?.[field]) !== isNegated;
}

export function getShownFields(sections: Sections, { fields }: IncidentSection): IncidentField[] {
  return fields.filter(({ shownIf }) => !shownIf || isConditionMet(sections, shownIf));
}

export function isSectionRequired(sections: Sections, { requiredIf }: IncidentSection): boolean {
  return requiredIf?.some((condition) => isConditionMet(sections, condition)) ?? true;
}

/** Drops case, accents, spaces and punctuation. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[\s.,'’-]/g, '')
    .toLowerCase();
}

export function isAuthorName({ authorName, sections, signatures }: IncidentDraft, name: string): boolean {
  const teacherSignature = signatures.find(({ signer }) => signer === 'teacher');
  return [authorName, sections.reporterDetails?.reporterName, teacherSignature?.name].some(
    (candidate) => typeof candidate === 'string' && normalizeName(candidate) === normalizeName(name),
  );
}

export function getAnswerText(answer: IncidentAnswer | undefined): string {
  return String(answer ?? '');
}

function hasAnswer(incident: IncidentDraft, section: IncidentSection, field: IncidentField): boolean {
  if (field.type === 'body_map') return incident.bodyPoints.length > 0;
  if (field.type === 'photos') return incident.photos.length > 0;
  if (field.type === 'signature') return incident.signatures.some(({ signer }) => signer === field.key);
  return getAnswerText(incident.sections[section.key]?.[field.key]).trim() !== '';
}

export function findFieldProblem(
  incident: IncidentDraft,
  section: IncidentSection,
  field: IncidentField,
): FieldProblem | undefined {
  if (!hasAnswer(incident, section, field)) return field.isRequired ? 'unanswered' : undefined;
  const answerText = getAnswerText(incident.sections[section.key]?.[field.key]);
  return field.excludesAuthor && isAuthorName(incident, answerText) ? 'isAuthor' : undefined;
}

export function getSectionState(incident: IncidentDraft, section: IncidentSection): SectionState {
  const fields = getShownFields(incident.sections, section);
  const isStarted = fields.some((field) => hasAnswer(incident, section, field));
  if (isStarted && fields.every((field) => !findFieldProblem(incident, section, field))) return 'complete';
  return isSectionRequired(incident.sections, section) ? 'missing' : 'optional';
}

function getPrefilledAnswer({ type }: IncidentField, authorName: string): string {
  if (type === 'date') return getSchoolDate();
  return type === 'time' ? getSchoolTime() : authorName;
}

/** Returns the section's answers with one set or removed. A field that this makes appear gets its prefilled answer. */
export function changeAnswer(
  { sections, authorName }: IncidentDraft,
  section: IncidentSection,
  fieldKey: string,
  answer: IncidentAnswer | undefined,
): IncidentAnswers {
  const answers = Object.fromEntries(Object.entries(sections[section.key] ?? {}).filter(([key]) => key !== fieldKey));
  if (answer !== undefined) answers[fieldKey] = answer;

  const previousFields = getShownFields(sections, section);
  for (const field of getShownFields({ ...sections, [section.key]: answers }, section)) {
    if (field.isPrefilled && !previousFields.includes(field))
      answers[field.key] ??= getPrefilledAnswer(field, authorName);
  }
  return answers;
}
