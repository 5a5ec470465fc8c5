export const privacy = {
  title: 'Privacy',
  personalTitle: 'My privacy',
  personalHint: 'Download or delete your data',
  schoolTitle: 'Privacy and data',
  downloadProgress: 'Downloading: {{size}} MB',
  downloadFailed: 'The download didn’t finish. Check your connection and the free space on this phone, then try again.',
  archives: {
    personal: {
      title: 'A copy of your data',
      message: 'One ZIP file with your own details, and your children’s attendance, approved reports and photos.',
      action: 'Download my data',
      fileName: 'Dassie my data.zip',
    },
    school: {
      title: 'A copy of all records',
      message:
        'One ZIP file with spreadsheets, reports and photos. It can be large, so use Wi-Fi and keep this screen open.',
      action: 'Export the whole school',
      fileName: 'Dassie school export.zip',
    },
    retained: {
      title: 'Read these records',
      message: 'They are in one ZIP file. Dassie erases each record on its date.',
      action: 'Download the kept records',
      fileName: 'Dassie kept records.zip',
    },
  },
  closing: {
    title: 'Close the school',
    hint: 'Erases everything after 30 days',
    effects: {
      access: {
        title: 'Access ends at once',
        text: 'Teachers, parents and kiosks are signed out, and absence notices stop. Tell everyone first.',
      },
      reopening: { title: 'You have 30 days', text: 'A principal can still export the records or reopen the school.' },
      erasure: {
        title: 'Then everything is erased',
        text: 'That includes registers and incident reports that you may need later.',
      },
    },
    confirmTitle: 'Close the school?',
    typeName: 'To confirm, type “{{schoolName}}”.',
    confirm: 'Close it now',
  },
  closed: {
    title: 'This school is closed',
    erasureDate: 'Everything is erased on {{date}}',
    message: 'Until then only principals can sign in. Reopen the school to carry on where you left off.',
    reopen: 'Reopen the school',
  },
};
