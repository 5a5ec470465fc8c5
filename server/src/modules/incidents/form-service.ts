import { INCIDENT_SECTION_KEYS } from '../../db/tables/incidents.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { selectGuardianContacts } from '../guardians/queries.ts';
import { selectStaff } from '../staff/queries.ts';
import type { StaffMember } from '../staff/schemas.ts';
import { getFieldOptions } from './answers.ts';
import { BODY_FIGURE, BODY_REGIONS } from './body-map.ts';
import { FIELD_MAXIMUMS, INCIDENT_SECTIONS } from './form.ts';
import type { IncidentField, IncidentForm } from './form-schemas.ts';
import { findRegistrationNumber } from './queries.ts';

function translateSections(language: Language): IncidentForm['sections'] {
  const t = getTranslator(language);
  const maximums: Partial<Record<IncidentField['type'], number>> = FIELD_MAXIMUMS;
  return INCIDENT_SECTION_KEYS.map((key) => ({
    key,
    title: t(`incidentForm.sections.${key}.title`),
    shortTitle: t(`incidentForm.sections.${key}.shortTitle`),
    hint: t(`incidentForm.sections.${key}.hint`),
    requiredIf: INCIDENT_SECTIONS[key].requiredIf,
    fields: INCIDENT_SECTIONS[key].fields.map((field) => ({
      ...field,
      label: t(`incidentForm.fields.${field.key}`),
      options: getFieldOptions(field, language),
      maximum: maximums[field.type],
    })),
  }));
}

const TRANSLATED_SECTIONS = { en: translateSections('en'), af: translateSections('af') };

/** The prefilled answers of the first section. The registration number is typed once and then carried forward. */
export async function getReporterDetails(
  { database }: Dependencies,
  user: CurrentUser,
): Promise<IncidentForm['reporterDetails']> {
  return {
    centreName: user.school.name,
    registrationNumber: (await findRegistrationNumber(database, user)) ?? '',
    reporterName: user.name,
    role: user.role,
  };
}

/** Returns the user first, then the colleagues in their class, then the other staff. */
function listStaffNames(user: CurrentUser, staff: StaffMember[]): string[] {
  const names = staff
    .toSorted((first, second) => Number(second.classId === user.classId) - Number(first.classId === user.classId))
    .map((member) => member.name);
  return [...new Set([user.name, ...names])];
}

function listChildIdsWithoutApprover(staff: StaffMember[], guardians: IncidentForm['guardians']): string[] {
  const [firstChildIds = [], ...otherChildIds] = staff
    .filter(({ role }) => role === 'principal')
    .map((principal) => guardians.filter(({ id }) => id === principal.id).map(({ childId }) => childId));
  return firstChildIds.filter((childId) => otherChildIds.every((childIds) => childIds.includes(childId)));
}

export async function getIncidentForm(
  dependencies: Dependencies,
  user: CurrentUser,
  language: Language = user.language,
): Promise<IncidentForm> {
  const [reporterDetails, staff, guardians] = await Promise.all([
    getReporterDetails(dependencies, user),
    selectStaff(dependencies.database, user.schoolId, dependencies.clock.getTime()),
    selectGuardianContacts(dependencies.database, user.schoolId),
  ]);
  const activeStaff = staff.filter(({ status }) => status === 'active');
  return {
    sections: TRANSLATED_SECTIONS[language],
    bodyFigure: BODY_FIGURE,
    bodyRegions: BODY_REGIONS[language],
    reporterDetails,
    staffNames: listStaffNames(user, activeStaff),
    guardians,
    childIdsWithoutApprover: listChildIdsWithoutApprover(activeStaff, guardians),
  };
}
