import { sendAssessmentChanges } from './assessments';
import { sendMarks } from './attendance';
import { sendBabyEntryWrite } from './baby-reports';
import { sendIncidentWrite, sendNewIncident } from './incidents';
import { sendNewObservation, sendObservationEdit } from './observations';
import { sendUpload } from './uploads';

/**
 * The function that sends each kind of entry. It also applies the accepted write to the query cache, so that the
 * screen does not flicker when the entry leaves the queue. Names and payloads are a stored format.
 */
export const OUTBOX_OPERATIONS = {
  editAssessment: sendAssessmentChanges,
  createObservation: sendNewObservation,
  editObservation: sendObservationEdit,
  createIncident: sendNewIncident,
  editIncident: sendIncidentWrite,
  writeBabyEntry: sendBabyEntryWrite,
  uploadFile: sendUpload,
};

/** Like `OUTBOX_OPERATIONS`, for a function that sends consecutive entries together and returns a result for each. */
export const BATCH_OPERATIONS = {
  markAttendance: sendMarks,
};

type Payloads = {
  [Name in keyof typeof OUTBOX_OPERATIONS]: Parameters<(typeof OUTBOX_OPERATIONS)[Name]>[0]['payload'];
} & {
  [Name in keyof typeof BATCH_OPERATIONS]: Parameters<(typeof BATCH_OPERATIONS)[Name]>[0][number]['payload'];
};

export type OperationName = keyof Payloads;
export type PayloadOf<Name extends OperationName> = Payloads[Name];
