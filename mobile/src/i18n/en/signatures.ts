export const signatures = {
  instruction: 'Sign with your finger',
  clear: 'Start again',
  save: 'Save signature',
  signAs: { teacher: 'Sign as teacher', witness: 'Sign as witness' },
  signAgain: 'Sign again',
  signatureOf: 'Signature of {{name}}',
  missing: 'This signature is missing.',
  witnessNeeded: 'Finish the Witnesses section first.',
  parentSignsLater: 'Signs on their own phone after approval.',
  signers: { teacher: 'Teacher', witness: 'Witness', parent: 'Parent or guardian' },
  statements: {
    teacher: 'This report is true and complete, as far as I know.',
    witness: 'This report agrees with what I saw.',
    parent: 'Signing means only “I was told”. It does not mean that you agree with the report.',
  },
};
