import type { BabyEntry } from '../../db/tables/baby-reports.ts';
import { formatLongDate, getTranslator } from '../../i18n/translator.ts';
import type { Language } from '../../lib/enums.ts';
import { formatAge } from '../../pdf/age.ts';
import type { Child } from '../children/queries.ts';
import type { PdfContent } from '../reports/report-definition.ts';
import { computeTotals } from './entries.ts';
import type { BabyReport } from './schemas.ts';

export interface BabyPdfContent extends PdfContent {
  childName: string;
  childDetails: string;
  tiles: { figure: string; label: string }[];
  timelineTitle: string;
  timeline: { label: string; text: string }[];
}

function formatDuration(minuteCount: number, language: Language): string {
  const t = getTranslator(language);
  if (minuteCount < 60) return t('babyReports.minutes', { minutes: minuteCount });
  const minutes = String(minuteCount % 60).padStart(2, '0');
  return t('babyReports.hoursAndMinutes', { hours: Math.floor(minuteCount / 60), minutes });
}

function describeEntry(entry: BabyEntry, language: Language): string {
  const t = getTranslator(language);
  const { feedType, volumeMl, portion, endTime, condition, temperature, mood, note } = entry.value;
  const parts = [
    t(`babyReports.entryTypes.${entry.type}`),
    feedType && t(`babyReports.feedTypes.${feedType}`),
    volumeMl && `${volumeMl} ml`,
    portion && t(`babyReports.portions.${portion}`),
    endTime && formatDuration(computeTotals([entry]).sleepMinutes, language),
    condition && t(`babyReports.conditions.${condition}`),
    temperature && `${temperature.toLocaleString(language, { minimumFractionDigits: 1 })} °C`,
    mood && t(`babyReports.moods.${mood}`),
    note,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Holds no photo or caption, so that a withdrawal of photo consent never affects a frozen PDF. */
export function buildBabyPdfContent(report: BabyReport, child: Child, language: Language): BabyPdfContent {
  const t = getTranslator(language);
  const { childName, authorName, date, totals, entries } = report;
  const subtitle = `${t('babyReports.title')} · ${formatLongDate(date, language)}`;
  return {
    title: `${childName} · ${subtitle}`,
    subtitle,
    childName,
    childDetails: [child.className, formatAge(child.dateOfBirth, date, language), authorName].join(' · '),
    tiles: [
      { figure: String(totals.feedCount), label: t('babyReports.feeds') },
      { figure: `${totals.milkVolumeMl} ml`, label: t('babyReports.milk') },
      { figure: formatDuration(totals.sleepMinutes, language), label: t('babyReports.entryTypes.sleep') },
      { figure: String(totals.nappyCount), label: t('babyReports.nappies') },
      {
        figure: totals.lastMood ? t(`babyReports.moods.${totals.lastMood}`) : '–',
        label: t('babyReports.entryTypes.mood'),
      },
    ],
    timelineTitle: t('babyReports.timeline'),
    timeline: entries
      .filter((entry) => entry.type !== 'photo')
      .map((entry) => ({
        label: entry.value.endTime ? `${entry.time}–${entry.value.endTime}` : entry.time,
        text: describeEntry(entry, language),
      })),
  };
}
