import {
  INCIDENT_SECTION_KEYS,
  type IncidentContent,
  type IncidentSectionKey,
  type IncidentSections,
} from '../../db/tables/incidents.ts';
import { ApiError } from '../../http/errors.ts';
import { getTextAnswer } from './answers.ts';
import { type FieldDefinition, INCIDENT_SECTIONS } from './form.ts';
import type { Condition } from './form-schemas.ts';

type AuthoredIncident = IncidentContent & { id: string; authorName: string };
type AnswerContent = Pick<IncidentContent, 'sections' | 'bodyPoints'>;

function isConditionMet(sections: IncidentSections, { section, field, values, isNegated = false }: Condition): boolean {
  return values.some((value) => value === sections[section]?.[field]) !== isNegated;
}

function getShownFields(sections: IncidentSections, sectionKey: IncidentSectionKey): FieldDefinition[] {
  return INCIDENT_SECTIONS[sectionKey].fields.filter(({ shownIf }) => !shownIf || isConditionMet(sections, shownIf));
}

/** Returns the content without the answers and body points of the fields that another answer hides. */
export function omitHiddenAnswers({ sections, bodyPoints }: AnswerContent): AnswerContent {
  const isShown = (sectionKey: IncidentSectionKey, fieldKey: string): boolean =>
    getShownFields(sections, sectionKey).some(({ key }) => key === fieldKey);
  const shownSections: IncidentSections = {};
  for (const sectionKey of INCIDENT_SECTION_KEYS) {
    const answers = Object.entries(sections[sectionKey] ?? {}).filter(([fieldKey]) => isShown(sectionKey, fieldKey));
    if (answers.length > 0) shownSections[sectionKey] = Object.fromEntries(answers);
  }
  return { sections: shownSections, bodyPoints: isShown('injuries', 'bodyPoints') ? bodyPoints : [] };
}

const nameCollator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

function isAuthorName({ authorName, sections, signatures }: AuthoredIncident, name: string): boolean {
  const authorNames = [
    authorName,
    getTextAnswer(sections, 'reporterDetails', 'reporterName'),
    signatures.find(({ signer }) => signer === 'teacher')?.name,
  ];
  return authorNames.some((candidate) => nameCollator.compare(candidate ?? '', name) === 0);
}

function isAnswered(incident: AuthoredIncident, sectionKey: IncidentSectionKey, field: FieldDefinition): boolean {
  if (field.type === 'body_map') return incident.bodyPoints.length > 0;
  if (field.type === 'signature') return incident.signatures.some(({ signer }) => signer === field.key);
  const answerText = String(incident.sections[sectionKey]?.[field.key] ?? '');
  return answerText !== '' && !(field.excludesAuthor && isAuthorName(incident, answerText));
}

function isSectionMissing(incident: AuthoredIncident, sectionKey: IncidentSectionKey): boolean {
  const { sections } = incident;
  const isRequired =
    INCIDENT_SECTIONS[sectionKey].requiredIf?.some((condition) => isConditionMet(sections, condition)) ?? true;
  const requiredFields = getShownFields(sections, sectionKey).filter((field) => field.isRequired);
  return isRequired && requiredFields.some((field) => !isAnswered(incident, sectionKey, field));
}

/** Throws a 409 error that lists those of `sectionKeys` that are required and incomplete. */
export function assertSectionsComplete(
  incident: AuthoredIncident,
  sectionKeys: readonly IncidentSectionKey[] = INCIDENT_SECTION_KEYS,
): void {
  const missingSections = sectionKeys.filter((sectionKey) => isSectionMissing(incident, sectionKey));
  if (missingSections.length === 0) return;
  const message = `reportId=${incident.id} has missingSections=${missingSections.join(',')}`;
  throw new ApiError('INCIDENT_INCOMPLETE', message, { missingSections });
}
