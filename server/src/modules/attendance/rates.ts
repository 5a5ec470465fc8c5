import type { Attendance, StatusCounts } from './schemas.ts';

export function countStatuses(days: Pick<Attendance, 'status'>[]): StatusCounts {
  const counts = { present: 0, late: 0, absent: 0 };
  for (const { status } of days) {
    if (status) counts[status] += 1;
  }
  return counts;
}

export function sumStatusCounts(rows: StatusCounts[]): StatusCounts {
  const sumStatus = (status: keyof StatusCounts): number => rows.reduce((sum, row) => sum + row[status], 0);
  return { present: sumStatus('present'), late: sumStatus('late'), absent: sumStatus('absent') };
}

export function countAttended({ present, late }: StatusCounts): number {
  return present + late;
}

export function countMarks(counts: StatusCounts): number {
  return countAttended(counts) + counts.absent;
}

/** Returns (present + late) / marks as a whole percentage, or null without marks. */
export function computeRate(counts: StatusCounts): number | null {
  const markCount = countMarks(counts);
  return markCount === 0 ? null : Math.round((100 * countAttended(counts)) / markCount);
}
