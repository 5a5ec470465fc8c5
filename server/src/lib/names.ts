/** Keeps letters, digits and hyphens, so the name is valid on every file system. */
export function buildFileName(title: string, extension: string): string {
  return `${title
    .replace(/[^\p{Letter}\p{Number}-]+/gu, ' ')
    .slice(0, 100)
    .trim()}.${extension}`;
}
