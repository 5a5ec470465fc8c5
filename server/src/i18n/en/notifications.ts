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
  trial_ended: {
    title: 'Your free trial has ended',
    body: 'Your school is now on Standard, and all your records are still here. You can choose Professional in School settings.',
  },
  trial_ending: {
    title: 'Your free trial ends soon',
    body: 'Days left: {{dayCount}}. Choose a plan in School settings, or your school moves to Standard.',
  },
};
