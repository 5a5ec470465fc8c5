import type { ReactNode } from 'react';

import type { ChildSummary } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { formatFullName } from '@/lib/names';

export function ChildThumbnail({
  child,
}: {
  child: Pick<ChildSummary, 'firstName' | 'lastName' | 'photoUrl'>;
}): ReactNode {
  return <Avatar name={formatFullName(child)} photoUrl={child.photoUrl} />;
}
