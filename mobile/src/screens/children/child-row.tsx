import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import type { ChildSummary } from '@/api/types';
import { Row } from '@/components/row';
import { Tag } from '@/components/tag';
import { useFormatters } from '@/hooks/use-language';
import { formatFullName } from '@/lib/names';
import { joinDetails } from '@/lib/text';

import { ChildThumbnail } from './child-thumbnail';

function openProfile(child: ChildSummary): void {
  router.push(`/children/${child.id}`);
}

export function ChildRow({
  child,
  showsClassName,
  onSelect = openProfile,
}: {
  child: ChildSummary;
  showsClassName: boolean;
  onSelect?: (child: ChildSummary) => void;
}): ReactNode {
  const { formatAge } = useFormatters();
  return (
    <Row
      leading={<ChildThumbnail child={child} />}
      title={formatFullName(child)}
      subtitle={joinDetails(showsClassName && child.className, formatAge(child.dateOfBirth))}
      onPress={() => onSelect(child)}
    >
      {child.allergies && <Tag tone="error" icon={TriangleAlert} label={child.allergies} />}
    </Row>
  );
}
