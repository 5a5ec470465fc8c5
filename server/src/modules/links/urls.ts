import type { LinkPurpose } from '../../db/tables/users.ts';
import type { Settings } from '../../dependencies.ts';
import type { Language } from '../../lib/enums.ts';

/** `language` lets the page explain an expired token, which no longer identifies its recipient. */
export function buildLinkUrl(
  settings: Settings,
  language: Language,
  target: LinkPurpose | 'notifications',
  token?: string,
): string {
  return `${settings.publicUrl}/links/${language}/${target}${token ? `?token=${token}` : ''}`;
}
