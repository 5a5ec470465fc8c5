export const privacy = {
  erasedName: 'Name removed',
  archives: {
    personal: {
      title: 'My data',
      description:
        'tables: your details and what you may read about your children. The files open in Excel or Google Sheets.\nreports: your children’s approved reports.\nmedia: photos and your signatures.\n\nThese files hold personal information. Keep them somewhere safe.',
    },
    school: {
      title: 'School export',
      description:
        'tables: one CSV file for each kind of record. The id columns link them.\nreports: every approved report, in English and Afrikaans.\nmedia: photos, signatures and voice notes, by child.\nretained: records that are kept after a deletion.\n\nPasswords, PINs, pickup codes and photos without consent are left out. These files hold children’s personal information. Keep them somewhere safe.',
    },
    retained: {
      title: 'Kept records',
      description:
        'The attendance, incident reports and staff hours that the school keeps after a deletion. They are for principals only. Delete this copy when you no longer need it.',
    },
  },
  confirmation: {
    title: 'Your information has been deleted',
    introduction: 'Your deletion request was completed on {{date}}. You can no longer sign in to this school.',
    erasedHeading: 'What was erased:',
    erasedAccount: 'Your account, contact details and notifications.',
    erasedGuardianRecords: 'Your photo consents, your pickup codes and the pickup people you added.',
    erasedStaffRecords: 'Your leave, qualifications, shifts, PIN and badge.',
    erasedChild: '{{firstName}}’s profile, health details, photos, notes, progress reports and daily reports.',
    retainedHeading: 'What is kept:',
    retainedHours: 'Your working hours, for principals only, until {{purgeDate}}.',
    retainedChild:
      '{{firstName}}’s attendance and any incident reports, for principals only, until {{purgeDate}}. Any report of an injury is kept until {{injuryPurgeDate}}.',
    remainingChild: '{{firstName}}’s record and emergency contacts, for as long as the school keeps that record.',
    remainingMentions:
      'Any incident report or safety information that names you in a child’s record, for as long as the school keeps that record.',
  },
};
