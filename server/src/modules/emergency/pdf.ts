import type { TFunction } from 'i18next';
import { parsePhoneNumberWithError } from 'libphonenumber-js';

import { COLORS } from '../../lib/colors.ts';
import { drawDivider } from '../../pdf/blocks.ts';
import { getContentWidth, PAGE_MARGIN, reserveHeight } from '../../pdf/page-frame.ts';
import { drawText, measureTextHeight, type TextStyle } from '../../pdf/text.ts';
import type { EmergencyProfile } from './schemas.ts';

const NAME_WIDTH = 125;
const COLUMN_GAP = 12;
const ROW_PADDING = 7;

interface Line {
  text: string;
  style: TextStyle;
  color?: string;
}

function formatPhone(phone: string | null): string | null {
  if (!phone) return null;
  const phoneNumber = parsePhoneNumberWithError(phone);
  return phoneNumber.country === 'ZA' ? phoneNumber.formatNational() : phoneNumber.formatInternational();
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

function drawChildRow(document: PDFKit.PDFDocument, name: string, lines: Line[]): void {
  const box = { x: PAGE_MARGIN + NAME_WIDTH + COLUMN_GAP, width: getContentWidth(document) - NAME_WIDTH - COLUMN_GAP };
  const nameHeight = measureTextHeight(document, name, 'label', NAME_WIDTH);
  const linesHeight = lines.reduce(
    (sum, { text, style }) => sum + measureTextHeight(document, text, style, box.width),
    0,
  );
  const top = reserveHeight(document, Math.max(nameHeight, linesHeight) + 2 * ROW_PADDING);

  drawDivider(document, top);
  drawText(document, name, 'label', { x: PAGE_MARGIN, y: top + ROW_PADDING, width: NAME_WIDTH });
  document.y = top + ROW_PADDING;
  for (const { text, style, color } of lines) drawText(document, text, style, { ...box, y: document.y, color });
  document.y += Math.max(0, nameHeight - linesHeight) + ROW_PADDING / 2;
}

export function drawEmergencyList(document: PDFKit.PDFDocument, t: TFunction, profiles: EmergencyProfile[]): void {
  if (profiles.length === 0) {
    drawText(document, t('emergency.noChildren'), 'secondary', {
      x: PAGE_MARGIN,
      y: document.y,
      width: getContentWidth(document),
    });
  }
  for (const profile of profiles)
    drawChildRow(document, `${profile.firstName} ${profile.lastName}`, listLines(t, profile));
}
