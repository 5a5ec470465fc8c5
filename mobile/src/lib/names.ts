export function formatFullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`;
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}

export function getInitials(name: string): string {
  const letters = name.split(' ').map((word) => Array.from(word)[0]);
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}
