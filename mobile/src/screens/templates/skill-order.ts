import type { AreaSection, LibrarySkill } from './skill-library';

/** Returns `items` unchanged if `item` is not among them or would move past either end. */
function moveItem<Item>(items: Item[], item: Item, offset: -1 | 1): Item[] {
  const index = items.indexOf(item);
  if (index === -1 || index + offset < 0) return items;
  const movedItems = items.filter((other) => other !== item);
  movedItems.splice(index + offset, 0, item);
  return movedItems;
}

/** Returns the skill ids after `skill` has moved within its area. */
export function moveSkill(sections: AreaSection[], skill: LibrarySkill, offset: -1 | 1): string[] {
  return sections.flatMap(({ items }) => moveItem(items, skill, offset)).map(({ id }) => id);
}

/** Returns the skill ids after `section` has moved above the area before it. */
export function moveAreaUp(sections: AreaSection[], section: AreaSection): string[] {
  return moveItem(sections, section, -1).flatMap(({ items }) => items.map(({ id }) => id));
}
