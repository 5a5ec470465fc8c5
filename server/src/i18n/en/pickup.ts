export const pickup = {
  code: 'Pickup code',
  codeFor: 'Pickup code for {{childName}}',
  keepPrivate: 'Show it at school. Don’t forward it.',
};
