import type { IncidentSectionKey } from '../../db/tables/incidents.ts';
import type { incidentForm } from '../../i18n/en/incident-form.ts';
import type { Condition, IncidentField } from './form-schemas.ts';

export type FieldKey = keyof typeof incidentForm.fields;
export type OptionKey = keyof typeof incidentForm.options;

export interface FieldDefinition extends Omit<IncidentField, 'label' | 'options' | 'maximum'> {
  key: FieldKey;
  options?: readonly OptionKey[];
}

interface SectionDefinition {
  requiredIf?: Condition[];
  fields: FieldDefinition[];
}

export const FIELD_MAXIMUMS = { text: 500, multiline: 4000, name: 250, count: 200, body_map: 20, photos: 10 };

export const INCIDENT_TYPES = [
  'fall',
  'collision',
  'bite',
  'cut',
  'burn',
  'choking',
  'allergy',
  'illness',
  'behaviour',
  'missing_child',
  'injury_on_arrival',
  'other',
] as const;
export const SEVERITIES = ['minor', 'medical_care', 'serious'] as const;
export const LOCATIONS = [
  'classroom',
  'playground',
  'bathroom',
  'eating_area',
  'sleep_room',
  'entrance',
  'outing',
  'before_arrival',
  'other',
] as const;

function matchAnswer(section: IncidentSectionKey, field: FieldKey, ...values: (OptionKey | boolean)[]): Condition {
  return { section, field, values };
}

function negateCondition(condition: Condition): Condition {
  return { ...condition, isNegated: true };
}

function showFieldsIf(shownIf: Condition, fields: FieldDefinition[]): FieldDefinition[] {
  return fields.map((field) => ({ ...field, shownIf }));
}

const IS_ABUSE_SUSPECTED = matchAnswer('classification', 'isAbuseSuspected', true);
const IS_WORSE_THAN_MINOR = matchAnswer('classification', 'severity', 'medical_care', 'serious');

/** The wizard, the validation of answers, the check at submission and the PDF are all derived from this table. */
export const INCIDENT_SECTIONS: Record<IncidentSectionKey, SectionDefinition> = {
  reporterDetails: {
    fields: [
      { key: 'centreName', type: 'name', isRequired: true },
      { key: 'registrationNumber', type: 'text' },
      { key: 'reporterName', type: 'name', isRequired: true },
      { key: 'role', type: 'choice', isRequired: true, options: ['teacher', 'assistant', 'principal'] },
    ],
  },
  childDetails: {
    fields: [
      { key: 'childName', type: 'name', isRequired: true },
      { key: 'dateOfBirth', type: 'date', isRequired: true },
      { key: 'className', type: 'name', isRequired: true },
      { key: 'allergies', type: 'text' },
    ],
  },
  timeAndLocation: {
    fields: [
      { key: 'date', type: 'date', isRequired: true },
      { key: 'time', type: 'time', isRequired: true },
      { key: 'location', type: 'choice', isRequired: true, options: LOCATIONS },
      { key: 'activity', type: 'text' },
    ],
  },
  classification: {
    fields: [
      { key: 'type', type: 'choice', isRequired: true, options: INCIDENT_TYPES },
      { key: 'severity', type: 'choice', isRequired: true, options: SEVERITIES },
      { key: 'isAbuseSuspected', type: 'boolean', isRequired: true },
    ],
  },
  description: {
    fields: [
      { key: 'account', type: 'multiline', isRequired: true },
      { key: 'childWords', type: 'text' },
      { key: 'equipment', type: 'text' },
    ],
  },
  injuries: {
    fields: [
      {
        key: 'bodyPoints',
        type: 'body_map',
        isRequired: true,
        shownIf: negateCondition(matchAnswer('injuries', 'hasNoInjury', true)),
      },
      { key: 'hasNoInjury', type: 'checkbox' },
      { key: 'hasHeadKnock', type: 'boolean', isRequired: true },
      { key: 'hasLostConsciousness', type: 'boolean', isRequired: true },
    ],
  },
  supervision: {
    requiredIf: [negateCondition(matchAnswer('timeAndLocation', 'location', 'before_arrival'))],
    fields: [
      { key: 'responsibleAdult', type: 'name', isRequired: true, suggestions: 'staff' },
      { key: 'adultCount', type: 'count', isRequired: true },
      { key: 'childCount', type: 'count', isRequired: true },
    ],
  },
  witnesses: {
    fields: [
      { key: 'witnessName', type: 'name', isRequired: true, suggestions: 'staff', excludesAuthor: true },
      {
        key: 'role',
        type: 'choice',
        isRequired: true,
        options: ['teacher', 'assistant', 'principal', 'parent', 'other'],
      },
      { key: 'observation', type: 'choice', isRequired: true, options: ['saw_event', 'saw_child_afterwards'] },
      { key: 'statement', type: 'multiline' },
    ],
  },
  firstAid: {
    fields: [
      { key: 'firstAidStatus', type: 'choice', isRequired: true, options: ['given', 'none_needed'] },
      ...showFieldsIf(matchAnswer('firstAid', 'firstAidStatus', 'given'), [
        {
          key: 'treatments',
          type: 'multiple_choice',
          isRequired: true,
          options: ['cleaned', 'cold_pack', 'plaster', 'bandage', 'rest', 'other'],
        },
        { key: 'givenBy', type: 'name', suggestions: 'staff', isPrefilled: true },
        { key: 'time', type: 'time', isPrefilled: true },
        { key: 'medicine', type: 'text' },
        { key: 'dose', type: 'text' },
      ]),
    ],
  },
  medicalCare: {
    requiredIf: [IS_WORSE_THAN_MINOR],
    fields: [
      { key: 'provider', type: 'name', isRequired: true },
      { key: 'hasAmbulance', type: 'boolean' },
      { key: 'escort', type: 'name', suggestions: 'staff' },
      { key: 'outcome', type: 'multiline' },
    ],
  },
  guardianNotification: {
    requiredIf: [negateCondition(IS_ABUSE_SUSPECTED)],
    fields: [
      { key: 'guardianStatus', type: 'choice', isRequired: true, options: ['informed', 'not_yet'] },
      ...showFieldsIf(matchAnswer('guardianNotification', 'guardianStatus', 'informed'), [
        { key: 'guardianName', type: 'name', isRequired: true, suggestions: 'guardians' },
        { key: 'method', type: 'choice', isRequired: true, options: ['phone', 'in_person', 'message'] },
        { key: 'informedBy', type: 'name', isRequired: true, suggestions: 'staff', isPrefilled: true },
        { key: 'date', type: 'date', isRequired: true, isPrefilled: true },
        { key: 'time', type: 'time', isRequired: true, isPrefilled: true },
      ]),
      ...showFieldsIf(matchAnswer('guardianNotification', 'guardianStatus', 'not_yet'), [
        { key: 'delayReason', type: 'text', isRequired: true },
      ]),
    ],
  },
  authorityNotification: {
    requiredIf: [
      matchAnswer('classification', 'severity', 'serious'),
      matchAnswer('classification', 'type', 'missing_child'),
      IS_ABUSE_SUSPECTED,
    ],
    fields: [
      { key: 'authorityStatus', type: 'choice', isRequired: true, options: ['reported', 'still_to_do'] },
      ...showFieldsIf(matchAnswer('authorityNotification', 'authorityStatus', 'reported'), [
        {
          key: 'authorities',
          type: 'multiple_choice',
          isRequired: true,
          options: ['social_development', 'police', 'child_protection', 'education', 'health', 'other'],
        },
        { key: 'official', type: 'name' },
        { key: 'date', type: 'date', isPrefilled: true },
        { key: 'time', type: 'time', isPrefilled: true },
        { key: 'caseNumber', type: 'text' },
      ]),
    ],
  },
  evidence: { requiredIf: [], fields: [{ key: 'photos', type: 'photos' }] },
  correctiveActions: {
    requiredIf: [IS_WORSE_THAN_MINOR],
    fields: [
      { key: 'cause', type: 'text' },
      { key: 'action', type: 'multiline', isRequired: true },
      { key: 'responsiblePerson', type: 'name', suggestions: 'staff' },
      { key: 'dueDate', type: 'date', allowsFuture: true },
    ],
  },
  signatures: {
    fields: [
      { key: 'teacher', type: 'signature', isRequired: true },
      { key: 'witness', type: 'signature', isRequired: true },
      { key: 'parent', type: 'signature' },
    ],
  },
};
