export const invites = {
  invite: 'Invite',
  send: 'Send invite',
  resend: 'Send a new invite',
  revoke: 'Withdraw invite',
  revokeTitle: 'Withdraw {{name}}’s invite?',
  revokeMessage: 'They will not be able to join the staff with their link.',
  statuses: {
    active: 'Uses the app',
    invited: 'Invite sent',
    expired: 'Invite expired',
    deactivated: 'Deactivated',
  },
  emailed: 'An e-mail is on its way to {{email}}.',
  shareHint: 'You can also send the link by WhatsApp or SMS. It is for {{name}} only, and works once, for 14 days.',
  shareLink: 'Share the link',
  shareMessage:
    'Hello {{name}}. {{schoolName}} has invited you to Dassie. Open this link to choose your password: {{inviteUrl}}',
  existingAccount: 'Done. {{email}} already has an account at your school.',
};
