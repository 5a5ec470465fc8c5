import { subDays } from 'date-fns';

import { setPhotoConsent } from '../../src/modules/consents/service.ts';
import { uploadMedia } from '../../src/modules/media/service.ts';
import type { DevDependencies } from '../dependencies.ts';
import { getDemoChild } from './lookups.ts';
import { renderPortrait } from './pictures.ts';
import type { SeededSchool } from './school.ts';

const PORTRAIT_COLORS: Record<string, Parameters<typeof renderPortrait>> = {
  Zoë: ['#F6D3B8', '#C98A3C', '#EDE7FD'],
  Lwazi: ['#9A6440', '#2B1D16', '#DDF4E8'],
  Ava: ['#C68B5E', '#3A2418', '#FFF0CF'],
  Amahle: ['#8B5A38', '#2B1D16', '#FDE6E9'],
};

export async function seedPhotoConsents(dependencies: DevDependencies, school: SeededSchool, now: Date): Promise<void> {
  dependencies.clock.setTime(subDays(now, 160));
  await setPhotoConsent(dependencies, school.principal, getDemoChild(school, 'Zoë').child.id, { isGranted: true });

  dependencies.clock.setTime(subDays(now, 40));
  for (const [firstName, colors] of Object.entries(PORTRAIT_COLORS)) {
    const { child, guardian } = getDemoChild(school, firstName);
    await setPhotoConsent(dependencies, guardian, child.id, { isGranted: true });
    await uploadMedia(
      dependencies,
      guardian,
      { purpose: 'child_photo', childId: child.id },
      await renderPortrait(...colors),
    );
  }
}
