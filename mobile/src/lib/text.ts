/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats `+27821234567` as `082 123 4567`. A foreign number is unchanged. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^\+27(\d{2})(\d{3})(\d{4})$/, '0$1 $2 $3');
}

export function appendParagraph(text: string, paragraph: string): string {
  return [text.trim(), paragraph.trim()].filter(Boolean).join('\n\n');
}
