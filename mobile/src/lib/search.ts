function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Keeps the items whose text holds every word of `searchText`, ignoring case, accents and apostrophes. */
export function filterBySearch<Item>(items: Item[], searchText: string, getText: (item: Item) => string): Item[] {
  const words = normalizeForSearch(searchText).split(' ');
  return items.filter((item) => {
    const text = normalizeForSearch(getText(item));
    return words.every((word) => text.includes(word));
  });
}
