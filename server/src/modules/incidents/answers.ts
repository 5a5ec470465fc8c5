import { z } from 'zod';

import {
  INCIDENT_SECTION_KEYS,
  type IncidentAnswer,
  type IncidentSectionKey,
  type IncidentSections,
} from '../../db/tables/incidents.ts';
import { createTextSchema, dateSchema, timeSchema } from '../../http/schemas.ts';
import { parseInput } from '../../http/validation.ts';
import { formatLongDate, getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { FIELD_MAXIMUMS, type FieldDefinition, type FieldKey, INCIDENT_SECTIONS } from './form.ts';
import type { IncidentField } from './form-schemas.ts';

function createAnswerSchema(
  { type, options = [], allowsFuture = false }: FieldDefinition,
  today: string,
): z.ZodType<IncidentAnswer> {
  switch (type) {
    case 'text':
    case 'multiline':
    case 'name':
      return createTextSchema(FIELD_MAXIMUMS[type]);
    case 'date':
      return dateSchema.refine((date) => allowsFuture || date <= today, 'date_in_future');
    case 'time':
      return timeSchema;
    case 'count':
      return z.int().min(0).max(FIELD_MAXIMUMS.count);
    case 'boolean':
    case 'checkbox':
      return z.boolean();
    case 'choice':
      return z.enum(options);
    case 'multiple_choice':
      return z.array(z.enum(options)).max(options.length);
    // These are stored beside the sections.
    case 'body_map':
    case 'photos':
    case 'signature':
      return z.never();
  }
}

function createSectionSchema(sectionKey: IncidentSectionKey, today: string): z.ZodType {
  const { fields } = INCIDENT_SECTIONS[sectionKey];
  return z
    .strictObject(Object.fromEntries(fields.map((field) => [field.key, createAnswerSchema(field, today)])))
    .partial();
}

/** Validates each answer against its field. A draft may leave any field unanswered. */
export function parseSections(sections: IncidentSections, today: string): IncidentSections {
  const sectionKeys = INCIDENT_SECTION_KEYS.filter((sectionKey) => sectionKey in sections);
  const shape = Object.fromEntries(
    sectionKeys.map((sectionKey) => [sectionKey, createSectionSchema(sectionKey, today)]),
  );
  return parseInput(z.object({ sections: z.object(shape) }), { sections }).sections;
}

export function getTextAnswer(
  sections: IncidentSections,
  sectionKey: IncidentSectionKey,
  fieldKey: FieldKey,
): string | null {
  const answer = sections[sectionKey]?.[fieldKey];
  return typeof answer === 'string' && answer !== '' ? answer : null;
}

/** Returns undefined until the question is answered. */
export function getAbuseAnswer(sections: IncidentSections): boolean | undefined {
  const answer = sections.classification?.isAbuseSuspected;
  return typeof answer === 'boolean' ? answer : undefined;
}

export function getFieldOptions({ type, options = [] }: FieldDefinition, language: Language): IncidentField['options'] {
  const t = getTranslator(language);
  const yesOption = { value: true, label: t('incidentForm.options.yes') };
  if (type === 'checkbox') return [yesOption];
  if (type === 'boolean') return [yesOption, { value: false, label: t('incidentForm.options.no') }];
  return options.map((value) => ({ value, label: t(`incidentForm.options.${value}`) }));
}

/** Returns an empty string if there is nothing to print. */
export function formatAnswer(field: FieldDefinition, answer: IncidentAnswer | undefined, language: Language): string {
  if (answer === undefined) return '';
  if (field.type === 'date') return formatLongDate(String(answer), language);
  const options = getFieldOptions(field, language);
  if (options.length === 0) return String(answer);
  const selectedValues = [answer].flat();
  return options
    .filter(({ value }) => selectedValues.includes(value))
    .map(({ label }) => label)
    .join(', ');
}
