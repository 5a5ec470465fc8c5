import { isDeepStrictEqual } from 'node:util';

import { min } from 'date-fns/min';

import { claimClientId } from '../../db/idempotence.ts';
import type { IncidentContent, IncidentSections } from '../../db/tables/incidents.ts';
import { type Dependencies, runInTransaction } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { ApiError, FieldError, NotFoundError } from '../../http/errors.ts';
import type { Language } from '../../lib/enums.ts';
import { formatFullName } from '../../lib/names.ts';
import { getSchoolDate, getSchoolTime } from '../../lib/school-time.ts';
import type { Child } from '../children/queries.ts';
import { getChild } from '../children/service.ts';
import { isLinkedGuardian } from '../guardians/queries.ts';
import { type Attachment, setAttachments } from '../reports/attachments.ts';
import { isReportIdInUse, type Report, updateReportRow } from '../reports/queries.ts';
import { createDraftReport, editDraftOnce } from '../reports/service.ts';
import { getAbuseAnswer, getTextAnswer, parseSections } from './answers.ts';
import { assertSectionsComplete } from './completeness.ts';
import { getReporterDetails } from './form-service.ts';
import { findIncidentActionError } from './permissions.ts';
import { formatIncident, presentIncident } from './presentation.ts';
import { findIncident, insertIncident, selectIncidentRow, updateIncidentRow } from './queries.ts';
import type {
  FormattedIncident,
  Incident,
  IncidentChanges,
  NewIncident,
  NewSignature,
  SignatureParams,
} from './schemas.ts';

const DRAFT_ACCESS = { reportType: 'incident', findActionError: findIncidentActionError } as const;

export async function getIncident(
  dependencies: Dependencies,
  user: CurrentUser,
  incidentId: string,
  language?: Language,
): Promise<Incident> {
  const incident = await findIncident(dependencies.database, user, incidentId);
  if (!incident) throw new NotFoundError('reportId', incidentId);
  return presentIncident(dependencies, user, incident, language);
}

export async function getFormattedIncident(
  dependencies: Dependencies,
  user: CurrentUser,
  incidentId: string,
  language: Language = user.language,
): Promise<FormattedIncident> {
  return formatIncident(await getIncident(dependencies, user, incidentId, language), language);
}

async function prefillSections(dependencies: Dependencies, user: CurrentUser, child: Child): Promise<IncidentSections> {
  const now = dependencies.clock.getTime();
  const { dateOfBirth, className, allergies } = child;
  return {
    reporterDetails: await getReporterDetails(dependencies, user),
    childDetails: { childName: formatFullName(child), dateOfBirth, className, allergies: allergies ?? '' },
    timeAndLocation: { date: getSchoolDate(now), time: getSchoolTime(now) },
  };
}

export async function createIncident(
  dependencies: Dependencies,
  user: CurrentUser,
  { clientId: id, childId, sections: givenSections = {} }: NewIncident,
): Promise<Incident> {
  const { schoolId } = user;
  const child = await getChild(dependencies, user, childId);
  await runInTransaction(dependencies, async (transaction) => {
    const { database, clock } = transaction;
    if (!(await claimClientId(database, schoolId, id))) return;
    if (child.status === 'archived') throw new ApiError('CHILD_ARCHIVED', `childId=${childId} is archived`);
    if (await isReportIdInUse(database, id)) throw new FieldError('clientId', 'invalid', `clientId=${id} is in use`);
    const sections = {
      ...(await prefillSections(transaction, user, child)),
      ...parseSections(givenSections, getSchoolDate(clock.getTime())),
    };
    // A draft starts restricted, so that a guardian on the staff never sees one appear and then vanish.
    const isRestricted = getAbuseAnswer(sections) ?? !(await isLinkedGuardian(database, user.id, childId));
    await createDraftReport(transaction, user, { id, reportType: 'incident', childId, isRestricted });
    await insertIncident(database, { id, schoolId, classId: child.classId, sections });
  });
  return getIncident(dependencies, user, id);
}

/** Stores `changes` to a locked incident, and keeps its files and its restriction in step. */
export async function saveIncidentContent(
  transaction: Dependencies,
  user: CurrentUser,
  report: Report,
  changes: Partial<IncidentContent>,
): Promise<void> {
  const { sections, photos, signatures } = await updateIncidentRow(transaction.database, report.id, changes);
  await setAttachments(transaction, user, report, [
    ...photos.map(({ mediaId }): Attachment => ({ mediaId, purpose: 'incident_photo' })),
    ...signatures.map(({ mediaId }): Attachment => ({ mediaId, purpose: 'signature' })),
  ]);
  const isRestricted = getAbuseAnswer(sections) ?? report.isRestricted;
  if (isRestricted !== report.isRestricted) await updateReportRow(transaction.database, report.id, { isRestricted });
}

/** Any change of content clears the signatures. */
export function updateIncident(
  dependencies: Dependencies,
  user: CurrentUser,
  reportId: string,
  { clientId, sections = {}, ...lists }: IncidentChanges,
): Promise<void> {
  const changedSections = parseSections(sections, getSchoolDate(dependencies.clock.getTime()));
  return editDraftOnce(dependencies, user, { ...DRAFT_ACCESS, reportId, clientId }, async (transaction, report) => {
    const incident = await selectIncidentRow(transaction.database, reportId);
    const changes = { ...lists, sections: { ...incident.sections, ...changedSections } };
    if (isDeepStrictEqual({ ...incident, ...changes }, incident)) return;
    await saveIncidentContent(transaction, user, report, { ...changes, signatures: [] });
  });
}

/** `signedAt` is the phone's time, as a signature can wait in the outbox. A time in the future is clamped. */
export function signIncident(
  dependencies: Dependencies,
  user: CurrentUser,
  { reportId, signer }: SignatureParams,
  { clientId, mediaId, signedAt }: NewSignature,
): Promise<void> {
  const now = dependencies.clock.getTime();
  return editDraftOnce(dependencies, user, { ...DRAFT_ACCESS, reportId, clientId }, async (transaction, report) => {
    const incident = await selectIncidentRow(transaction.database, reportId);
    if (signer === 'witness') assertSectionsComplete({ ...report, ...incident }, ['witnesses']);
    const names = { teacher: user.name, witness: getTextAnswer(incident.sections, 'witnesses', 'witnessName') ?? '' };
    const signatures = [
      ...incident.signatures.filter((signature) => signature.signer !== signer),
      { signer, name: names[signer], mediaId, signedAt: min([signedAt ?? now, now]).toISOString() },
    ];
    await saveIncidentContent(transaction, user, report, { signatures });
  });
}
