import { z } from 'zod';

import type { Dependencies } from '../../dependencies.ts';
import type { CurrentUser } from '../../http/authentication.ts';
import { babyReportSummarySchema } from '../baby-reports/schemas.ts';
import { listRecentFamilyBabyReports, listReturnedBabyReports } from '../baby-reports/service.ts';
import { listIncidentsToSign, listOwnIncidentDrafts } from '../incidents/list-service.ts';
import { countUnsignedIncidents } from '../incidents/queries.ts';
import { incidentSummarySchema } from '../incidents/schemas.ts';

export const staffCareSchema = z
  .object({
    incidentDrafts: z.array(incidentSummarySchema),
    unsignedIncidentCount: z.int(),
    returnedBabyReports: z.array(babyReportSummarySchema),
  })
  .meta({ id: 'StaffCare' });
type StaffCare = z.output<typeof staffCareSchema>;

export const familyCareSchema = z
  .object({ incidentsToSign: z.array(incidentSummarySchema), latestBabyReport: babyReportSummarySchema.nullable() })
  .meta({ id: 'FamilyCare' });
type FamilyCare = z.output<typeof familyCareSchema>;

export async function getStaffCare(dependencies: Dependencies, user: CurrentUser): Promise<StaffCare> {
  const [incidentDrafts, unsignedIncidentCount, returnedBabyReports] = await Promise.all([
    listOwnIncidentDrafts(dependencies, user),
    countUnsignedIncidents(dependencies.database, user),
    listReturnedBabyReports(dependencies, user),
  ]);
  return { incidentDrafts, unsignedIncidentCount, returnedBabyReports };
}

/** Loads the records of all the user's own children at once, and returns a function that selects one child's. */
export async function loadFamilyCare(
  dependencies: Dependencies,
  user: CurrentUser,
): Promise<(childId: string) => FamilyCare> {
  const [incidents, babyReports] = await Promise.all([
    listIncidentsToSign(dependencies, user),
    listRecentFamilyBabyReports(dependencies, user),
  ]);
  return (childId) => ({
    incidentsToSign: incidents.filter((incident) => incident.childId === childId),
    latestBabyReport: babyReports.find((report) => report.childId === childId) ?? null,
  });
}
