import type { TFunction } from 'i18next';

import { COLORS } from '../../lib/colors.ts';
import { formatFullName } from '../../lib/names.ts';
import { formatPhone } from '../../lib/phone.ts';
import type { TextStyle } from '../../pdf/text.ts';
import type { EmergencyProfile } from './schemas.ts';

interface Line {
  text: string;
  style: TextStyle;
  color?: string;
}

export interface EmergencyListRow {
  name: string;
  lines: Line[];
}

export interface EmergencyPdfContent {
  rows: EmergencyListRow[];
  emptyText: string;
}

function buildContactLine(name: string | null, role: string, phone: string | null): Line {
  return { text: [name, role, formatPhone(phone)].filter(Boolean).join(' · '), style: 'body' };
}

/** Line breaks become spaces, which keeps a child's row shorter than a page. */
function buildWarningLine(label: string, text: string, color: string): Line {
  return { text: `${label}: ${text.replace(/\s+/g, ' ')}`, style: 'label', color };
}

function listLines(t: TFunction, profile: EmergencyProfile): Line[] {
  const { allergies, conditions, doctorName, doctorPhone } = profile;
  const people = [...profile.guardians, ...profile.contacts];
  const lines: Line[] = [];
  if (allergies) lines.push(buildWarningLine(t('emergency.allergies'), allergies, COLORS.error));
  if (conditions) lines.push(buildWarningLine(t('emergency.conditions'), conditions, COLORS.warning));
  lines.push(
    ...people.map(({ name, relation, phone }) => buildContactLine(name, t(`emergency.relations.${relation}`), phone)),
  );
  if (people.every(({ phone }) => !phone)) lines.push({ text: t('emergency.noPhone'), style: 'secondary' });
  if (doctorName ?? doctorPhone) lines.push(buildContactLine(doctorName, t('emergency.doctor'), doctorPhone));
  return lines;
}

export function buildEmergencyPdfContent(t: TFunction, profiles: EmergencyProfile[]): EmergencyPdfContent {
  return {
    rows: profiles.map((profile) => ({
      name: formatFullName(profile),
      lines: listLines(t, profile),
    })),
    emptyText: t('emergency.noChildren'),
  };
}
