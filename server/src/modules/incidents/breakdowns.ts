import { getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { INCIDENT_TYPES, LOCATIONS, type OptionKey, SEVERITIES } from './form.ts';
import type { Breakdown, IncidentSummary, MonthlySummary } from './schemas.ts';

const REPORTED_STAGES = ['acknowledged', 'unsigned', 'submitted', 'restricted'] as const;
const PERIODS = ['early', 'morning', 'midday', 'late'] as const;
const PERIOD_START_TIMES = { early: '00:00', morning: '09:00', midday: '12:00', late: '15:00' };

type Rows = Breakdown['rows'];

function countByKey<Key extends string>(keys: readonly Key[], values: unknown[], getLabel: (key: Key) => string): Rows {
  return keys.map((key) => ({
    key,
    label: getLabel(key),
    incidentCount: values.filter((value) => value === key).length,
  }));
}

/** Returns the rows that have incidents, most frequent first. */
function rankRows(rows: Rows): Rows {
  return rows
    .filter((row) => row.incidentCount > 0)
    .toSorted((first, second) => second.incidentCount - first.incidentCount);
}

export function countByDimension(incidents: IncidentSummary[], language: Language): Breakdown[] {
  const t = getTranslator(language);
  const countOptions = (options: readonly OptionKey[], field: keyof IncidentSummary): Rows =>
    countByKey(
      options,
      incidents.map((incident) => incident[field]),
      (option) => t(`incidentForm.options.${option}`),
    );
  const classNames = incidents.map((incident) => incident.className);
  const periods = incidents.map(({ time }) => PERIODS.findLast((period) => PERIOD_START_TIMES[period] <= (time ?? '')));
  const breakdowns: Omit<Breakdown, 'title'>[] = [
    { dimension: 'type', rows: rankRows(countOptions(INCIDENT_TYPES, 'type')) },
    { dimension: 'severity', rows: countOptions(SEVERITIES, 'severity') },
    { dimension: 'location', rows: rankRows(countOptions(LOCATIONS, 'location')) },
    { dimension: 'class', rows: rankRows(countByKey([...new Set(classNames)], classNames, (name) => name)) },
    {
      dimension: 'timeOfDay',
      rows: countByKey(PERIODS, periods, (period) => t(`incidents.summary.periods.${period}`)),
    },
  ];
  return breakdowns.map(({ dimension, rows }) => ({
    dimension,
    rows,
    title: t(`incidents.summary.dimensions.${dimension}`),
  }));
}

/** The restricted stage is listed only when it has incidents. */
export function countByStage(incidents: IncidentSummary[], language: Language): MonthlySummary['stages'] {
  return REPORTED_STAGES.map((stage) => ({
    stage,
    label: getTranslator(language)(`incidents.summary.stages.${stage}`),
    incidentCount: incidents.filter((incident) => incident.stage === stage).length,
  })).filter(({ stage, incidentCount }) => stage !== 'restricted' || incidentCount > 0);
}
