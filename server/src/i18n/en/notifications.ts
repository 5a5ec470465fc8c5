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
  trial_ended: {
    title: 'Your free trial has ended',
    body: 'Your school is now on Standard, and all your records are still here. You can choose Professional in School settings.',
  },
  trial_ending: {
    title: 'Your free trial ends soon',
    body: 'Days left: {{dayCount}}. Choose a plan in School settings, or your school moves to Standard.',
  },
};
