import { createPage, type Page } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getChild } from '../children/service.ts';
import { findClass } from '../classes/queries.ts';
import { presentIncident } from './presentation.ts';
import {
  selectIncidentPage,
  selectIncidentsToSign,
  selectOwnDrafts,
  selectSubmittedIncidents,
  type StoredIncident,
} from './queries.ts';
import type { IncidentFilter, IncidentSummary } from './schemas.ts';

function presentIncidents(
  dependencies: Dependencies,
  user: CurrentUser,
  incidents: StoredIncident[],
): IncidentSummary[] {
  return incidents.map((incident) => presentIncident(dependencies, user, incident));
}

export async function listIncidents(
  dependencies: Dependencies,
  user: CurrentUser,
  filter: IncidentFilter,
): Promise<Page<IncidentSummary>> {
  const { database } = dependencies;
  const { childId, classId } = filter;
  if (childId) await getChild(dependencies, user, childId);
  if (classId && !(await findClass(database, user.schoolId, classId))) throw new NotFoundError('classId', classId);
  const page = createPage(await selectIncidentPage(database, user, filter));
  return { ...page, items: presentIncidents(dependencies, user, page.items) };
}

/** Returns the longest-waiting incident first. */
export async function listSubmittedIncidents(
  dependencies: Dependencies,
  user: CurrentUser,
): Promise<IncidentSummary[]> {
  return presentIncidents(dependencies, user, await selectSubmittedIncidents(dependencies.database, user)).toSorted(
    (first, second) => Number(first.submittedAt) - Number(second.submittedAt),
  );
}

/** Returns the drafts that the user can finish, which on Standard is none. */
export async function listOwnIncidentDrafts(dependencies: Dependencies, user: CurrentUser): Promise<IncidentSummary[]> {
  const drafts = presentIncidents(dependencies, user, await selectOwnDrafts(dependencies.database, user));
  return drafts.filter(({ allowedActions }) => allowedActions.includes('edit'));
}

/** Returns the unsigned incidents of the user's own children. */
export async function listIncidentsToSign(dependencies: Dependencies, user: CurrentUser): Promise<IncidentSummary[]> {
  return presentIncidents(dependencies, user, await selectIncidentsToSign(dependencies.database, user));
}
