/** Each key is a notification type. */
export const notifications = {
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
