import type { StaffHome, StaffingOverview } from '@/api/types';
import { useCurrentTime } from '@/hooks/use-current-time';
import { getSchoolDate } from '@/lib/clock';

/** Returns null on Standard, and for a Home that was cached on an earlier day. */
export function useStaffing({ staffing }: StaffHome): StaffingOverview | null {
  const today = getSchoolDate(useCurrentTime());
  return staffing?.workday.date === today ? staffing : null;
}
