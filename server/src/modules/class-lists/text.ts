/** Returns the words and numbers of `text`, in lower case and without accents. */
export function splitIntoTokens(text: string): string[] {
  const unaccentedText = text.normalize('NFKD').replace(/\p{Mark}/gu, '');
  return unaccentedText.toLowerCase().match(/\p{Letter}+|\d+/gu) ?? [];
}

/** Equal for texts that differ only in case, accents, spacing or punctuation. */
export function getComparisonKey(text: string): string {
  return splitIntoTokens(text).join('') || text;
}
