function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/**
 * Returns a function that keeps the items whose text holds every word of `searchText`, ignoring case, accents and
 * apostrophes. Each item's text is normalised once, so a long list can be searched at every keystroke.
 */
export function createSearchFilter<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (searchText: string) => Item[] {
  const entries = items.map((item) => ({ item, text: normalizeForSearch(getText(item)) }));
  return (searchText) => {
    const words = normalizeForSearch(searchText).split(' ');
    return entries.filter(({ text }) => words.every((word) => text.includes(word))).map(({ item }) => item);
  };
}

export function filterBySearch<Item>(items: Item[], searchText: string, getText: (item: Item) => string): Item[] {
  return createSearchFilter(items, getText)(searchText);
}
