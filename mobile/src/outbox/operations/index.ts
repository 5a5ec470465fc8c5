import { sendAssessmentChanges } from './assessments';
import { sendBabyEntryWrite } from './baby-reports';
import { sendIncidentWrite, sendNewIncident } from './incidents';
import { sendUpload } from './uploads';

/**
 * The function that sends each kind of entry. It also applies the accepted write to the query cache, so that the
 * screen does not flicker when the entry leaves the queue. Names and payloads are a stored format.
 */
export const OUTBOX_OPERATIONS = {
  editAssessment: sendAssessmentChanges,
  createIncident: sendNewIncident,
  editIncident: sendIncidentWrite,
  writeBabyEntry: sendBabyEntryWrite,
  uploadFile: sendUpload,
};

export type OperationName = keyof typeof OUTBOX_OPERATIONS;
export type PayloadOf<Name extends OperationName> = Parameters<(typeof OUTBOX_OPERATIONS)[Name]>[0]['payload'];
