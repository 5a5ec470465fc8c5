/** Each key is a notification type. */
export const notifications = {
  absence_reported: {
    title: '{{childName}} will be absent',
    body: 'A parent reported an absence from {{dateEn}}.',
  },
  attendance_absent: {
    title: '{{childName}} has not been marked present',
    body: '{{childName}} was not marked present by {{absenceCutoff}} on {{dateEn}}, and is recorded as absent. If your child should be at school, please contact the school.',
  },
  attendance_corrected: {
    title: 'Correction: {{childName}} came to school',
    body: 'The register now shows that {{childName}} was at school on {{dateEn}}. Please ignore the earlier notice.',
  },
  register_reminder: {
    title: 'Finish the {{className}} register before {{absenceCutoff}}',
    body: 'Not marked yet: {{unmarkedCount}}. At {{absenceCutoff}} they are marked absent and their parents are told.',
  },
  assessment_approved: {
    title: '{{childName}}’s progress report is ready',
    body: 'You can now read the term {{term}} report in Dassie.',
  },
  assessment_returned: {
    title: '{{childName}}’s report was returned',
    body: 'Open the term {{term}} report to see what to change.',
  },
  assessment_submitted: {
    title: '{{childName}}’s report needs your approval',
    body: '{{templateNameEn}}, term {{term}}.',
  },
  baby_report_approved: {
    title: '{{childName}}’s daily report is ready',
    body: 'See how the day went on {{dateEn}}.',
  },
  baby_report_batch_submitted: {
    title: 'Daily reports need your approval',
    body: '{{authorName}} sent {{reportCount}} for approval.',
  },
  baby_report_returned: {
    title: '{{childName}}’s daily report was returned',
    body: 'Open the report of {{dateEn}} to see what to change.',
  },
  baby_report_submitted: {
    title: '{{childName}}’s daily report needs your approval',
    body: 'The report is for {{dateEn}}.',
  },
  incident_acknowledged: {
    title: '{{childName}}’s incident report was signed',
    body: '{{guardianName}} confirmed that they were told.',
  },
  incident_approved: {
    title: 'Please read and sign an incident report about {{childName}}',
    body: 'Open Dassie to read what happened. Your signature only confirms that you were told.',
  },
  incident_reminder: {
    title: 'Reminder: please sign {{childName}}’s incident report',
    body: 'The school is still waiting for your signature in Dassie.',
  },
  incident_returned: {
    title: '{{childName}}’s incident report was returned',
    body: 'Open it to see what to change, then sign it again.',
  },
  incident_submitted: {
    title: '{{childName}}’s incident report needs your approval',
    body: 'Reported by {{authorName}}.',
  },
  leave_requested: {
    title: '{{userName}} asked for leave',
    body: 'From {{dateEn}}. Working days: {{dayCount}}.',
  },
  leave_approved: {
    title: 'Your leave is approved',
    body: 'From {{dateEn}}. Working days: {{dayCount}}.',
  },
  leave_declined: {
    title: 'Your leave was declined',
    body: 'Your request for leave from {{dateEn}} was not approved.',
  },
  leave_cancelled: {
    title: '{{userName}}’s leave was cancelled',
    body: 'The leave from {{dateEn}} no longer applies.',
  },
  qualification_expiring: {
    title: '{{userName}}’s qualification expires soon',
    body: '{{name}} expires on {{dateEn}}.',
  },
  qualification_expired: {
    title: '{{userName}}’s qualification has expired',
    body: '{{name}} reached its expiry date on {{dateEn}}.',
  },
  allergies_changed: {
    title: '{{childName}}’s health details have changed',
    body: 'A parent updated them. Please read them in Dassie before the next meal.',
  },
  pickup_alert: {
    title: 'Pickup alert: someone else came for {{childName}}',
    body: 'The person who came at {{time}} was not {{personName}}. The pickup was cancelled and the parents were told.',
  },
  pickup_logged: {
    title: '{{childName}} was collected',
    body: '{{personName}} collected {{childName}} at {{time}}. If you did not expect this, phone the school now.',
  },
  pickup_voided: {
    title: 'Someone else came to collect {{childName}}',
    body: 'The person who came at {{time}} was not {{personName}}, so the pickup was cancelled. Please phone the school, and have that code replaced.',
  },
  deletion_requested: {
    title: '{{userName}} asked for their information to be deleted',
    body: 'Please complete the request before {{dateEn}}. On that day Dassie completes it for you.',
  },
  deletion_reminder: {
    title: 'Reminder: {{userName}}’s deletion request is almost due',
    body: 'Dassie completes it on {{dateEn}}, unless you do so first.',
  },
  deletion_completed: {
    title: 'A deletion request was completed',
    body: 'Open it to see which records the school keeps, and until when.',
  },
  guardian_missing: {
    title: '{{childName}} has no guardian in Dassie',
    body: 'The only guardian’s account was deleted. Invite a guardian and check the emergency contacts.',
  },
  school_closed: {
    title: 'Your school has been closed in Dassie',
    body: 'All its records will be erased on {{dateEn}}. Before that day a principal can export them or reopen the school.',
  },
  school_erasure_reminder: {
    title: 'Your school’s records will be erased on {{dateEn}}',
    body: 'Before that day you can still export them or reopen the school. Afterwards they can’t be recovered.',
  },
  school_reopened: {
    title: 'Your school has been reopened',
    body: 'It will not be erased, and staff and parents can sign in again.',
  },
  trial_ended: {
    title: 'Your free trial has ended',
    body: 'Your school is now on Standard, and all your records are still here. You can choose Professional in School settings.',
  },
  trial_ending: {
    title: 'Your free trial ends soon',
    body: 'Days left: {{dayCount}}. Choose a plan in School settings, or your school moves to Standard.',
  },
};
