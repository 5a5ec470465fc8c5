/** Keeps letters, digits and hyphens, so the name is valid on every file system. */
export function sanitizePathSegment(text: string): string {
  return text
    .replace(/[^\p{Letter}\p{Number}-]+/gu, ' ')
    .slice(0, 100)
    .trim();
}

export function buildFileName(title: string, extension: string): string {
  return `${sanitizePathSegment(title)}.${extension}`;
}

export function formatFullName({ firstName, lastName }: { firstName: string; lastName: string }): string {
  return `${firstName} ${lastName}`;
}
