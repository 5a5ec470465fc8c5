import { INCIDENT_SECTION_KEYS } from '../../db/tables/incidents.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { isStaff } from '../accounts/roles.ts';
import { getPermittedActions } from '../reports/service.ts';
import { formatAnswer, getAbuseAnswer, getTextAnswer } from './answers.ts';
import { BODY_FIGURE, findBodyRegion } from './body-map.ts';
import { omitHiddenAnswers } from './completeness.ts';
import { INCIDENT_SECTIONS, INCIDENT_TYPES, LOCATIONS, SEVERITIES } from './form.ts';
import { findIncidentActionError } from './permissions.ts';
import type { StoredIncident } from './queries.ts';
import type { FormattedIncident, Incident, IncidentStage } from './schemas.ts';

function translateTypes(language: Language): Map<string | null, string> {
  return new Map(INCIDENT_TYPES.map((type) => [type, getTranslator(language)(`incidentForm.options.${type}`)]));
}

const TYPE_LABELS = { en: translateTypes('en'), af: translateTypes('af') };

function getStage({ status, isRestricted }: StoredIncident): IncidentStage {
  if (status === 'approved') return isRestricted ? 'restricted' : 'unsigned';
  return status === 'returned' ? 'draft' : status;
}

export function presentIncident(
  dependencies: Dependencies,
  user: CurrentUser,
  incident: StoredIncident,
  language: Language = user.language,
): Incident {
  const { sections, signatures, guardianNames } = incident;
  const stage = getStage(incident);
  const type = INCIDENT_TYPES.find((option) => option === sections.classification?.type) ?? null;
  return {
    ...incident,
    stage,
    type,
    typeLabel: TYPE_LABELS[language].get(type) ?? null,
    severity: SEVERITIES.find((option) => option === sections.classification?.severity) ?? null,
    location: LOCATIONS.find((option) => option === sections.timeAndLocation?.location) ?? null,
    date: getTextAnswer(sections, 'timeAndLocation', 'date'),
    time: getTextAnswer(sections, 'timeAndLocation', 'time'),
    isAbuseSuspected: getAbuseAnswer(sections) ?? false,
    unsignedGuardianNames: stage === 'unsigned' && isStaff(user) ? guardianNames : [],
    acknowledgedAt: signatures.find(({ signer }) => signer === 'parent')?.signedAt ?? null,
    allowedActions: getPermittedActions(dependencies, user, incident, findIncidentActionError),
  };
}

/** Leaves out the answers of fields that another answer hides. */
export function formatIncident(incident: Incident, language: Language): FormattedIncident {
  const t = getTranslator(language);
  const { sections, bodyPoints } = omitHiddenAnswers(incident);
  return {
    ...incident,
    bodyFigure: BODY_FIGURE,
    bodyPoints: bodyPoints.map((point) => ({ ...point, label: findBodyRegion(point, language)?.label ?? '' })),
    sections: INCIDENT_SECTION_KEYS.map((key) => ({
      key,
      title: t(`incidentForm.sections.${key}.title`),
      rows: INCIDENT_SECTIONS[key].fields
        .map((field) => ({
          label: t(`incidentForm.fields.${field.key}`),
          text: formatAnswer(field, sections[key]?.[field.key], language),
        }))
        .filter((row) => row.text !== ''),
    })),
  };
}
