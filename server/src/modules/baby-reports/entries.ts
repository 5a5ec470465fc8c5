import type { BabyEntry, BabyEntryValue } from '../../db/tables/baby-reports.ts';
import { FieldError } from '../../http/errors.ts';
import { getMinuteOfDay } from '../../lib/durations.ts';
import type { BabyTotals } from './schemas.ts';

type ValueField = keyof BabyEntryValue;

const VALUE_FIELDS: Record<BabyEntry['type'], { required?: ValueField; optional: ValueField[] }> = {
  feed: { optional: ['feedType', 'volumeMl', 'portion', 'note'] },
  sleep: { optional: ['endTime', 'note'] },
  nappy: { required: 'condition', optional: ['note'] },
  health: { optional: ['temperature', 'note'] },
  mood: { required: 'mood', optional: ['note'] },
  photo: { required: 'mediaId', optional: ['note'] },
};

/** Throws a field error unless `value` suits the entry's type and time. */
export function validateEntry({ type, time, value }: BabyEntry): void {
  const { required, optional } = VALUE_FIELDS[type];
  const foreignField = (Object.keys(value) as ValueField[]).find(
    (field) => field !== required && !optional.includes(field),
  );
  if (foreignField) throw new FieldError(`value.${foreignField}`, 'invalid', `type=${type} has no ${foreignField}`);
  if (required && value[required] === undefined) {
    throw new FieldError(`value.${required}`, 'required', `type=${type} needs ${required}`);
  }
  if (type === 'health' && value.temperature === undefined && !value.note) {
    throw new FieldError('value.note', 'required', 'type=health needs temperature or note');
  }
  if (value.endTime !== undefined && value.endTime < time) {
    throw new FieldError('value.endTime', 'time_order', `endTime=${value.endTime} is before time=${time}`);
  }
}

export function getPhotoIds(entries: BabyEntry[]): string[] {
  return entries.flatMap(({ value }) => value.mediaId ?? []);
}

/** Overlapping minutes count once, as two phones can record the same sleep. A sleep without an end adds none. */
function sumSleepMinutes(sleeps: BabyEntry[]): number {
  let minuteCount = 0;
  let countedUntil = 0;
  for (const { time, value } of sleeps) {
    const start = Math.max(getMinuteOfDay(time), countedUntil);
    countedUntil = Math.max(getMinuteOfDay(value.endTime ?? time), start);
    minuteCount += countedUntil - start;
  }
  return minuteCount;
}

/** `entries` are in order of time. */
export function computeTotals(entries: BabyEntry[]): BabyTotals {
  const filterByType = (type: BabyEntry['type']): BabyEntry[] => entries.filter((entry) => entry.type === type);
  const takenFeeds = filterByType('feed').filter(({ value }) => value.portion !== 'none');
  const milkFeeds = takenFeeds.filter(({ value }) => value.feedType === 'formula' || value.feedType === 'breast_milk');
  const temperatures = entries.flatMap(({ value }) => value.temperature ?? []);
  return {
    feedCount: takenFeeds.length,
    milkVolumeMl: milkFeeds.reduce((sum, { value }) => sum + (value.volumeMl ?? 0), 0),
    sleepCount: filterByType('sleep').length,
    sleepMinutes: sumSleepMinutes(filterByType('sleep')),
    nappyCount: filterByType('nappy').length,
    healthNoteCount: filterByType('health').length,
    maxTemperature: temperatures.length > 0 ? Math.max(...temperatures) : null,
    lastMood: filterByType('mood').at(-1)?.value.mood ?? null,
  };
}
