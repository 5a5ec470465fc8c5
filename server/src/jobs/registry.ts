import type { Dependencies } from '../dependencies.ts';
import { deleteExpiredRateLimits } from '../modules/accounts/jobs.ts';
import { processAbsenceCutoffs } from '../modules/attendance/jobs.ts';
import { deletionConfirmationJob } from '../modules/deletion-requests/confirmation.ts';
import { processDeletionRequests } from '../modules/deletion-requests/jobs.ts';
import { pdfRedactionJob } from '../modules/erasure/jobs.ts';
import { sendIncidentReminders } from '../modules/incidents/jobs.ts';
import { linkEmailJob } from '../modules/links/jobs.ts';
import { fileDeletionJob } from '../modules/media/storage.ts';
import { notificationEmailJob, notificationPushJob } from '../modules/notifications/jobs.ts';
import { deleteUnattachedAudio } from '../modules/observations/jobs.ts';
import { deleteUnattachedPickupPhotos } from '../modules/pickup-people/photos.ts';
import { processTrials } from '../modules/plans/jobs.ts';
import { sendExpiryAlerts } from '../modules/qualifications/jobs.ts';
import { deleteUnattachedReportFiles } from '../modules/reports/jobs.ts';
import { purgeRetainedRecords } from '../modules/retention/jobs.ts';
import { processClosedSchools, schoolFilesDeletionJob } from '../modules/schools/jobs.ts';
import { type QueuedJob, unlockAbandonedJobs } from './queue.ts';

interface ScheduledJob {
  name: string;
  /** A cron pattern in UTC. South African midnight is 22:00. */
  schedule: string;
  /** Must be idempotent and must catch up after a missed run. */
  run(dependencies: Dependencies): Promise<void>;
}

export const QUEUED_JOBS: QueuedJob<unknown>[] = [
  fileDeletionJob,
  linkEmailJob,
  notificationEmailJob,
  notificationPushJob,
  deletionConfirmationJob,
  pdfRedactionJob,
  schoolFilesDeletionJob,
];

export const SCHEDULED_JOBS: ScheduledJob[] = [
  { name: 'delete_expired_rate_limits', schedule: '0 * * * *', run: deleteExpiredRateLimits },
  { name: 'process_absence_cutoffs', schedule: '* * * * *', run: processAbsenceCutoffs },
  { name: 'delete_unattached_audio', schedule: '0 23 * * *', run: deleteUnattachedAudio },
  { name: 'delete_unattached_report_files', schedule: '0 23 * * *', run: deleteUnattachedReportFiles },
  { name: 'delete_unattached_pickup_photos', schedule: '0 23 * * *', run: deleteUnattachedPickupPhotos },
  { name: 'process_trials', schedule: '0 22 * * *', run: processTrials },
  { name: 'send_incident_reminders', schedule: '*/5 * * * *', run: sendIncidentReminders },
  { name: 'send_expiry_alerts', schedule: '0 4 * * *', run: sendExpiryAlerts },
  { name: 'process_deletion_requests', schedule: '0 1 * * *', run: processDeletionRequests },
  { name: 'process_closed_schools', schedule: '0 1 * * *', run: processClosedSchools },
  { name: 'purge_retained_records', schedule: '0 1 * * *', run: purgeRetainedRecords },
  { name: 'unlock_abandoned_jobs', schedule: '*/5 * * * *', run: unlockAbandonedJobs },
];
