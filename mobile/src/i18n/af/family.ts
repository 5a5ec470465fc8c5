export const family = {
  portal: 'Ouerportaal',
  noChildrenTitle: 'Geen kind is aan jou gekoppel nie',
  noChildrenMessage: 'Vra die skoolhoof om jou aan jou kind te koppel.',
  noReportsMessage: 'Ons sal jou laat weet sodra die skool een deel.',
};
