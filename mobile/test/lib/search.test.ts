import { filterBySearch } from '@/lib/search';

const NAMES = ['Zoë van der Merwe', 'Liam O’Neill', 'Rendani Nemaṱanda'];

it.each([
  ['ZOE', 'Zoë van der Merwe'],
  ['merwe zo ', 'Zoë van der Merwe'],
  ["o'neill", 'Liam O’Neill'],
  ['nemat', 'Rendani Nemaṱanda'],
])('matches %j to %s', (searchText, expectedName) => {
  expect(filterBySearch(NAMES, searchText, (name) => name)).toEqual([expectedName]);
});
