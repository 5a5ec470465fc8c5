import { updateReportRow } from '../reports/queries.ts';
import type { ReportDefinition } from '../reports/report-definition.ts';
import { assertSectionsComplete, omitHiddenAnswers } from './completeness.ts';
import { buildIncidentPdfContent, type IncidentPdfContent } from './pdf-content.ts';
import { findIncidentActionError } from './permissions.ts';
import { insertIncident, selectIncidentRow, updateIncidentRow } from './queries.ts';
import { getFormattedIncident, getIncident, saveIncidentContent } from './service.ts';

export const incidentReportDefinition: ReportDefinition<IncidentPdfContent> = {
  reportType: 'incident',
  path: '/incidents',
  operationNoun: 'Incident',
  hasFixedAuthor: true,
  returnedStatus: 'draft',
  findActionError: findIncidentActionError,
  handleReturn: (transaction, user, report) => saveIncidentContent(transaction, user, report, { signatures: [] }),
  getNotificationParams: (_transaction, { authorName }) => Promise.resolve({ authorName }),
  async prepareSubmission(transaction, user, { id }) {
    const incident = await getIncident(transaction, user, id);
    assertSectionsComplete(incident);
    // The principal reviews no hidden answer, so none may reach a guardian through the API or an export.
    await updateIncidentRow(transaction.database, id, omitHiddenAnswers(incident));
  },
  async loadPdfContent(dependencies, user, { id }, language) {
    return buildIncidentPdfContent(await getFormattedIncident(dependencies, user, id, language), language);
  },
  async copyContent({ database }, { id }, nextVersionId) {
    const incident = await selectIncidentRow(database, id);
    await insertIncident(database, { ...incident, id: nextVersionId, signatures: [], remindedAt: null });
    await updateReportRow(database, nextVersionId, { mediaIds: incident.photos.map(({ mediaId }) => mediaId) });
  },
};
