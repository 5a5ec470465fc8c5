export interface Redaction {
  names: string[];
  /** E-mail addresses and ID numbers. */
  identifiers: string[];
  placeholder: string;
}

/** Two or more words, the first and last capitalised. An account named "Grace" or "is a" must not erase ordinary words. */
const FULL_NAME_PATTERN = /^\p{Lu}.* \p{Lu}\S*$/u;

function createWholeWordPattern(text: string): RegExp {
  const escapedText = text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`(?<![\\p{L}\\p{N}])${escapedText}(?![\\p{L}\\p{N}])`, 'giu');
}

export function redactText(text: string, { names, identifiers, placeholder }: Redaction): string {
  let redactedText = text;
  for (const identifier of identifiers) {
    redactedText = redactedText.replace(createWholeWordPattern(identifier), placeholder);
  }
  for (const name of names) {
    redactedText = redactedText.replace(createWholeWordPattern(name), (match) =>
      FULL_NAME_PATTERN.test(match) ? placeholder : match,
    );
  }
  return redactedText;
}

/** Redacts a string, or every string inside a JSON value. */
export function redactValue(value: unknown, redaction: Redaction): unknown {
  return JSON.parse(JSON.stringify(value), (_key, member: unknown) =>
    typeof member === 'string' ? redactText(member, redaction) : member,
  );
}
