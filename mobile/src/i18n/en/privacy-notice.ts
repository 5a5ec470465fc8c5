export const privacyNotice = {
  title: 'Privacy notice',
  heading: 'How your information is used',
  sections: {
    responsibility: {
      title: 'Your school is responsible',
      text: 'Your school decides what it records in Dassie, and is the responsible party under the Protection of Personal Information Act (POPIA). Take any question to the principal.',
    },
    collection: {
      title: 'What is recorded, and why',
      text: 'To care for and teach your child: their name, birth date, attendance, progress, teachers’ notes, daily care, incidents, health details, emergency contacts and who collects them. An ID number is optional.\n\nTo reach you: your name, e-mail address and language, which an account needs, and your cellphone number if you give it.\n\nFor staff: also hours, shifts, leave and qualifications.',
    },
    access: {
      title: 'Who can see it',
      text: 'The school’s staff see the children of their own school. Parents see only their own children, and never another guardian’s contact details. Each look at a child’s ID number or medical aid is logged. Dassie has no advertising or tracking.',
    },
    photos: {
      title: 'Photos are your choice',
      text: 'Photos of your child are off until you give consent. If you or another guardian withdraw it, they are hidden at once. Photos taken as evidence of an incident need no consent.',
    },
    operators: {
      title: 'Services that help',
      text: 'Records are stored on the Dassie server that your school uses. E-mails go through a mail service, and hold no medical details or ID numbers.\n\nIf a teacher asks AI to draft a comment, the AI service gets your child’s first name, skills and ratings. If a teacher has a voice note typed out, it gets that recording. These services may be outside South Africa.',
    },
    device: {
      title: 'On your phone',
      text: 'Dassie keeps a copy of what you opened, so that it works without a signal. That copy has no ID numbers, and is removed when you sign out. The camera and microphone are used only when you choose to.',
    },
    retention: {
      title: 'How long it is kept',
      text: 'Records stay until they are deleted on request, or until 30 days after the school closes its account. An enrolled child’s record stays.\n\nAfter a deletion, only principals can read the attendance, incidents and staff hours. These are erased after 3 years, and the report of an injury when the child turns 19.',
    },
    rights: {
      title: 'Your rights',
      text: 'Under My account you can correct your details, download your data and ask for deletion, which takes at most 30 days. You can also object to the principal about how your information is used, or complain to the Information Regulator of South Africa.',
    },
  },
};
