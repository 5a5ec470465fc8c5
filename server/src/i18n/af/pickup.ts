export const pickup = {
  code: 'Afhaalkode',
  codeFor: 'Afhaalkode vir {{childName}}',
  keepPrivate: 'Wys dit by die skool. Hou dit privaat.',
};
