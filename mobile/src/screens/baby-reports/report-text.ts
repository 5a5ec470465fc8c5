import type { TFunction } from 'i18next';

import type { BabyEntry, BabyTotals } from '@/api/types';
import { joinDetails } from '@/lib/text';

function getMinuteOfDay(time: string): number {
  return 60 * Number(time.slice(0, 2)) + Number(time.slice(3));
}

export function formatDuration(t: TFunction, minuteCount: number): string {
  const values = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
  if (values.hours === 0) return t('babyReports.minutes', values);
  return t('babyReports.hoursAndMinutes', { ...values, minutes: String(values.minutes).padStart(2, '0') });
}

export function formatDecimal(t: TFunction, value: number): string {
  return value.toFixed(1).replace('.', t('babyReports.decimalSeparator'));
}

export function formatTemperature(t: TFunction, temperature: number): string {
  return `${formatDecimal(t, temperature)}\u00A0°C`;
}

export function isOpenSleep({ type, value }: BabyEntry): boolean {
  return type === 'sleep' && value.endTime === undefined;
}

interface EntryText {
  title: string;
  detail?: string;
}

function describeSleep(t: TFunction, { time, value: { endTime } }: BabyEntry, currentTime?: string): EntryText {
  const formatDurationUntil = (end: string): string => formatDuration(t, getMinuteOfDay(end) - getMinuteOfDay(time));
  if (endTime) {
    return {
      title: t('babyReports.slept', { duration: formatDurationUntil(endTime) }),
      detail: t('babyReports.until', { time: endTime }),
    };
  }
  if (!currentTime || currentTime < time) return { title: t('babyReports.fellAsleep') };
  return {
    title: t('babyReports.sleeping'),
    detail: t('babyReports.soFar', { duration: formatDurationUntil(currentTime) }),
  };
}

/** Pass `currentTime` for today's timeline, where a sleep without an end is still going on. */
export function describeEntry(t: TFunction, entry: BabyEntry, currentTime?: string): EntryText {
  const { feedType, volumeMl, portion, condition, temperature, mood } = entry.value;
  if (entry.type === 'sleep') return describeSleep(t, entry, currentTime);
  if (condition) return { title: t(`babyReports.nappies.${condition}`) };
  if (mood) return { title: t(`babyReports.moods.${mood}`) };
  if (temperature) return { title: formatTemperature(t, temperature) };
  return {
    title: feedType ? t(`babyReports.feedTypes.${feedType}`) : t(`babyReports.entryTypes.${entry.type}`),
    detail: joinDetails(volumeMl !== undefined && `${volumeMl} ml`, portion && t(`babyReports.portions.${portion}`)),
  };
}

export function describeTotals(t: TFunction, { feedCount, sleepCount, nappyCount }: BabyTotals): string {
  // The no-break space keeps each figure on one line with its unit.
  return joinDetails(
    `${feedCount}\u00A0${t('babyReports.units.feed', { count: feedCount })}`,
    `${sleepCount}\u00A0${t('babyReports.units.nap', { count: sleepCount })}`,
    `${nappyCount}\u00A0${t('babyReports.units.nappy', { count: nappyCount })}`,
  );
}
