export const staff = {
  title: 'Staff',
  invite: 'Invite staff',
  groups: {
    active: 'Active',
    invited: 'Invited',
    deactivated: 'Deactivated',
  },
  emptyTitle: 'It’s just you so far',
  emptyMessage: 'Invite your teachers so that they can work with their classes.',
  role: 'Role',
  roleHints: {
    principal: 'Approves reports, and manages staff, parents and settings.',
    teacher: 'Works with the children and writes reports.',
    parent: 'Leaves the staff and sees only their own children.',
  },
  changeRole: 'Change role',
  changeRoleTitle: 'Change the role to {{role}}?',
  deactivate: 'Deactivate',
  deactivateTitle: 'Deactivate {{name}}?',
  deactivateMessage: 'They are signed out at once. The reports they wrote are kept.',
  deactivateGuardianMessage:
    'They are signed out at once, also as a parent. To let them still see their own child, change their role to Parent instead.',
  reactivate: 'Reactivate',
};
