import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES, STAFF_ROLES } from '../../lib/enums.ts';
import { pdfQuerySchema, reportParamsSchema, transitionResultSchema } from '../reports/schemas.ts';
import { ACTION_RULES } from '../reports/state-machine.ts';
import { acknowledgeIncident } from './acknowledgement-service.ts';
import { incidentFormSchema } from './form-schemas.ts';
import { getIncidentForm } from './form-service.ts';
import { listIncidents } from './list-service.ts';
import {
  acknowledgementSchema,
  formattedIncidentSchema,
  incidentChangesSchema,
  incidentFilterSchema,
  incidentListSchema,
  incidentSchema,
  monthlySummarySchema,
  monthParamsSchema,
  newIncidentSchema,
  newSignatureSchema,
  signatureParamsSchema,
} from './schemas.ts';
import { createIncident, getFormattedIncident, getIncident, signIncident, updateIncident } from './service.ts';
import { getMonthlySummary, getMonthlySummaryPdf } from './summary-service.ts';

function registerDraftRoutes(router: ApiRouter, dependencies: Dependencies): void {
  const access = { roles: STAFF_ROLES, isProfessional: true };

  router.get(
    '/incident-form',
    { operationId: 'getIncidentForm', roles: STAFF_ROLES, query: pdfQuerySchema, response: incidentFormSchema },
    ({ user, query }) => getIncidentForm(dependencies, user, query.language),
  );
  router.post(
    '/incidents',
    { ...access, operationId: 'createIncident', body: newIncidentSchema, response: incidentSchema },
    ({ user, body }) => createIncident(dependencies, user, body),
  );
  router.patch(
    '/incidents/:reportId',
    { ...access, operationId: 'updateIncident', params: reportParamsSchema, body: incidentChangesSchema },
    ({ user, params, body }) => updateIncident(dependencies, user, params.reportId, body),
  );
  router.put(
    '/incidents/:reportId/signatures/:signer',
    { ...access, operationId: 'signIncident', params: signatureParamsSchema, body: newSignatureSchema },
    ({ user, params, body }) => signIncident(dependencies, user, params, body),
  );
}

function registerSummaryRoutes(router: ApiRouter, dependencies: Dependencies): void {
  const access = { roles: STAFF_ROLES, params: monthParamsSchema, query: pdfQuerySchema };

  router.get(
    '/incident-summaries/:month',
    { ...access, operationId: 'getMonthlyIncidentSummary', response: monthlySummarySchema },
    ({ user, params, query }) => getMonthlySummary(dependencies, user, params.month, query.language),
  );
  router.get(
    '/incident-summaries/:month/pdf',
    { ...access, operationId: 'getMonthlyIncidentSummaryPdf', response: 'file' },
    ({ user, params, query }) => getMonthlySummaryPdf(dependencies, user, params.month, query.language),
  );
}

export function registerIncidentRoutes(router: ApiRouter, dependencies: Dependencies): void {
  registerDraftRoutes(router, dependencies);
  registerSummaryRoutes(router, dependencies);
  router.get(
    '/incidents',
    { operationId: 'listIncidents', roles: ALL_ROLES, query: incidentFilterSchema, response: incidentListSchema },
    ({ user, query }) => listIncidents(dependencies, user, query),
  );
  router.get(
    '/incidents/:reportId',
    { operationId: 'getIncident', roles: ALL_ROLES, params: reportParamsSchema, response: incidentSchema },
    ({ user, params }) => getIncident(dependencies, user, params.reportId),
  );
  router.get(
    '/incidents/:reportId/formatted',
    {
      operationId: 'getFormattedIncident',
      roles: ALL_ROLES,
      params: reportParamsSchema,
      query: pdfQuerySchema,
      response: formattedIncidentSchema,
    },
    ({ user, params, query }) => getFormattedIncident(dependencies, user, params.reportId, query.language),
  );
  router.post(
    '/incidents/:reportId/acknowledge',
    {
      operationId: 'acknowledgeIncident',
      roles: ACTION_RULES.acknowledge.roles,
      params: reportParamsSchema,
      body: acknowledgementSchema,
      response: transitionResultSchema,
    },
    ({ user, params, body }) => acknowledgeIncident(dependencies, user, params.reportId, body.mediaId),
  );
}
