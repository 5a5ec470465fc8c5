import type { Dependencies } from '../../dependencies.ts';
import type { ApiRouter } from '../../http/api-router.ts';
import { ALL_ROLES } from '../../lib/enums.ts';
import { assessmentReportDefinition } from '../assessments/report-definition.ts';
import { babyReportDefinition } from '../baby-reports/report-definition.ts';
import { incidentReportDefinition } from '../incidents/report-definition.ts';
import type { ReportDefinition } from './report-definition.ts';
import {
  pageParamsSchema,
  pdfDownloadQuerySchema,
  pdfQuerySchema,
  reportDocumentSchema,
  reportParamsSchema,
  returnSchema,
  submissionSchema,
  transitionResultSchema,
} from './schemas.ts';
import { ACTION_RULES } from './state-machine.ts';
import { getReportDocument, getReportPage, getReportPdf } from './viewer-service.ts';
import { approveReport, discardReport, returnReport, reviseReport, submitReport } from './workflow.ts';

function registerWorkflowRoutes(router: ApiRouter, dependencies: Dependencies, definition: ReportDefinition): void {
  const { operationNoun } = definition;
  const path = `${definition.path}/:reportId`;
  const schemas = { params: reportParamsSchema, response: transitionResultSchema };

  router.post(
    `${path}/submit`,
    { operationId: `submit${operationNoun}`, roles: ACTION_RULES.submit.roles, body: submissionSchema, ...schemas },
    ({ user, params, body }) => submitReport(dependencies, user, definition, params.reportId, body),
  );
  router.post(
    `${path}/approve`,
    { operationId: `approve${operationNoun}`, roles: ACTION_RULES.approve.roles, ...schemas },
    ({ user, params }) => approveReport(dependencies, user, definition, params.reportId),
  );
  router.post(
    `${path}/return`,
    { operationId: `return${operationNoun}`, roles: ACTION_RULES.return.roles, body: returnSchema, ...schemas },
    ({ user, params, body }) => returnReport(dependencies, user, definition, params.reportId, body.reason),
  );
  router.post(
    `${path}/revise`,
    { operationId: `revise${operationNoun}`, roles: ACTION_RULES.revise.roles, ...schemas },
    ({ user, params }) => reviseReport(dependencies, user, definition, params.reportId),
  );
  router.delete(
    path,
    { operationId: `discard${operationNoun}`, roles: ACTION_RULES.discard.roles, params: reportParamsSchema },
    ({ user, params }) => discardReport(dependencies, user, definition, params.reportId),
  );
}

function registerViewerRoutes(router: ApiRouter, dependencies: Dependencies, definition: ReportDefinition): void {
  const { operationNoun } = definition;
  const path = `${definition.path}/:reportId`;
  const access = { roles: ALL_ROLES, params: reportParamsSchema, query: pdfQuerySchema };

  router.get(
    `${path}/document`,
    { ...access, operationId: `get${operationNoun}Document`, response: reportDocumentSchema },
    ({ user, params, query }) => getReportDocument(dependencies, user, definition, { ...params, ...query }),
  );
  router.get(
    `${path}/pdf`,
    { ...access, operationId: `get${operationNoun}Pdf`, query: pdfDownloadQuerySchema, response: 'file' },
    ({ user, params, query }) => getReportPdf(dependencies, user, definition, { ...params, ...query }),
  );
  router.get(
    `${path}/pages/:pageNumber`,
    { ...access, operationId: `get${operationNoun}Page`, params: pageParamsSchema, response: 'file' },
    ({ user, params, query }) => getReportPage(dependencies, user, definition, { ...params, ...query }),
  );
}

const REPORT_DEFINITIONS: ReportDefinition[] = [
  assessmentReportDefinition,
  babyReportDefinition,
  incidentReportDefinition,
];

export function registerReportRoutes(router: ApiRouter, dependencies: Dependencies): void {
  for (const definition of REPORT_DEFINITIONS) {
    registerWorkflowRoutes(router, dependencies, definition);
    registerViewerRoutes(router, dependencies, definition);
  }
}
