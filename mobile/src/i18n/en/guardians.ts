export const guardians = {
  title: 'Guardians',
  invite: 'Invite a parent',
  relation: 'Relation to the child',
  relations: {
    mother: 'Mother',
    father: 'Father',
    grandparent: 'Grandparent',
    guardian: 'Guardian',
  },
  emptyTitle: 'No guardians yet',
  emptyMessage: 'Invite a parent so that reports reach home.',
  emptyMessageForTeacher: 'The principal can invite a parent.',
  unlink: 'Unlink',
  unlinkTitle: 'Unlink {{name}}?',
  unlinkMessage: 'They will no longer see anything about {{childName}}, or get notifications.',
};
