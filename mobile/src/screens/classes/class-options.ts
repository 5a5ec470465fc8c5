import type { TFunction } from 'i18next';
import Minus from 'lucide-react-native/icons/minus';

import type { AgeBand, SchoolClass } from '@/api/types';
import type { Option } from '@/components/option';
import { joinDetails } from '@/lib/text';

import { AGE_BAND_APPEARANCES, AGE_BANDS } from './age-bands';

export function createAgeBandOptions(t: TFunction): Option<AgeBand>[] {
  return AGE_BANDS.map((value) => ({ value, label: t(`classes.ageBands.${value}`) }));
}

export function describeClass(t: TFunction, { ageBand, year }: SchoolClass): string {
  return joinDetails(t(`classes.ageBands.${ageBand}`), String(year));
}

export function createClassOptions(t: TFunction, classes: SchoolClass[]): Option<string>[] {
  return classes.map((schoolClass) => ({
    ...AGE_BAND_APPEARANCES[schoolClass.ageBand],
    value: schoolClass.id,
    label: schoolClass.name,
    description: describeClass(t, schoolClass),
  }));
}

/** A staff member can also have no class. */
export function createStaffClassOptions(t: TFunction, classes: SchoolClass[]): Option<string | null>[] {
  return [...createClassOptions(t, classes), { value: null, label: t('classes.none'), icon: Minus, tone: 'neutral' }];
}
