export const redFlags = {
  title: 'Bekommernisse',
  new: 'Nuwe bekommernis',
  general: 'Algemene bekommernis',
  raiseOn: 'Teken ’n bekommernis aan oor: {{skill}}',
  openOn: 'Maak die bekommernis oop oor: {{skill}}',
  raisedBy: 'Aangeteken deur {{name}}',
  description: 'Wat jou bekommer',
  descriptionPlaceholder: 'Wat het jy gesien, hoe gereeld, en van wanneer af?',
  status: 'Status',
  statuses: { unresolved: 'Huidig', open: 'Oop', monitoring: 'Hou dop', resolved: 'Opgelos' },
  forParents: 'Vir die ouers',
  suggestionIn: 'Voorstel in {{language}}',
  skillSuggestionHint:
    'Stel voor wat om tuis te probeer, nooit ’n diagnose nie. Totdat dit opgelos is, lees ouers dit in elke nuwe goedgekeurde verslag met hierdie vaardigheid.',
  generalSuggestionHint:
    'Stel voor wat om tuis te probeer, nooit ’n diagnose nie. Totdat dit opgelos is, lees ouers dit in elke nuwe goedgekeurde vorderingsverslag.',
  emptyTitle: 'Geen bekommernisse hier nie',
  emptyMessage: 'Merk ’n vaardigheid in ’n assessering, of teken ’n bekommernis oor ’n kind se ontwikkeling aan.',
  deleteTitle: 'Skrap hierdie bekommernis?',
  deleteMessage: 'Merk dit eerder as opgelos as jy dit op rekord wil hou.',
};
