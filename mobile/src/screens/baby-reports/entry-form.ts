import type { TFunction } from 'i18next';

import type { BabyEntry, BabyEntryType, BabyEntryValue, FieldErrorCode } from '@/api/types';
import { getSchoolTime } from '@/lib/clock';

import { formatDecimal } from './report-text';

/** The fields of all entry types. Numbers are held as typed. */
export interface EntryFormValues extends Required<
  Pick<BabyEntryValue, 'feedType' | 'portion' | 'condition' | 'mood' | 'endTime' | 'note'>
> {
  time: string;
  volumeMl: string;
  temperature: string;
}

/** Accepts a decimal comma, which is what a South African keypad offers. Returns undefined for an empty text. */
function parseDecimal(text: string): number | undefined {
  return text.trim() === '' ? undefined : Number(text.replace(',', '.'));
}

export function validateTemperature(text: string): FieldErrorCode | undefined {
  const temperature = parseDecimal(text) ?? NaN;
  return temperature >= 30 && temperature <= 45 ? undefined : 'invalid_temperature';
}

export function validateVolume(text: string): FieldErrorCode | undefined {
  const volumeMl = parseDecimal(text) ?? NaN;
  return Number.isInteger(volumeMl) && volumeMl >= 1 && volumeMl <= 500 ? undefined : 'invalid_volume';
}

/** Without `entry`, returns the most common choices and the current time. */
export function createFormValues(t: TFunction, entry: BabyEntry | undefined): EntryFormValues {
  const value = entry?.value ?? {};
  return {
    time: entry?.time ?? getSchoolTime(),
    feedType: value.feedType ?? 'formula',
    volumeMl: String(value.volumeMl ?? ''),
    portion: value.portion ?? 'all',
    endTime: value.endTime ?? '',
    condition: value.condition ?? 'wet',
    temperature: value.temperature ? formatDecimal(t, value.temperature) : '',
    mood: value.mood ?? 'happy',
    note: value.note ?? '',
  };
}

export function buildEntryValue(type: BabyEntryType, values: EntryFormValues, mediaId?: string): BabyEntryValue {
  const { feedType, portion, condition, mood } = values;
  const valuesByType: Record<BabyEntryType, BabyEntryValue> = {
    feed: { feedType, portion, volumeMl: feedType === 'solids' ? undefined : parseDecimal(values.volumeMl) },
    sleep: { endTime: values.endTime || undefined },
    nappy: { condition },
    health: { temperature: parseDecimal(values.temperature) },
    mood: { mood },
    photo: { mediaId },
  };
  return { ...valuesByType[type], note: values.note.trim() || undefined };
}
