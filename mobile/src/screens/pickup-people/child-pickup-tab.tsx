import type { ReactNode } from 'react';

import type { ChildSummary } from '@/api/types';

import { CustodyNoteCard } from '../emergency/custody-note';
import { PickupPeopleSection } from './people-section';

export function ChildPickupTab({ child }: { child: ChildSummary }): ReactNode {
  return (
    <>
      <CustodyNoteCard childId={child.id} />
      <PickupPeopleSection child={child} />
    </>
  );
}
