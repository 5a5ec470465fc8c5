import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassRatio } from '@/api/types';
import { Row, type RowProps } from '@/components/row';
import { Tag } from '@/components/tag';
import { joinDetails } from '@/lib/text';

import { AGE_BAND_APPEARANCES } from '../classes/age-bands';

function RatioTag({ ratio: { childCount, childrenPerStaff, isBreached } }: { ratio: ClassRatio }): ReactNode {
  if (childCount === 0) return null;
  const label = childrenPerStaff === null ? `0:${childCount}` : `1:${childrenPerStaff}`;
  return isBreached ? (
    <Tag tone="error" icon={TriangleAlert} label={label} />
  ) : (
    <Tag tone="success" icon={Check} label={label} />
  );
}

export function RatioRow({
  ratio,
  ...rowProps
}: { ratio: ClassRatio } & Pick<RowProps, 'children' | 'onPress'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      {...AGE_BAND_APPEARANCES[ratio.ageBand]}
      title={ratio.className}
      subtitle={joinDetails(
        t('children.count', { count: ratio.childCount }),
        t('ratios.staffCount', { staffCount: ratio.staffCount }),
      )}
      trailing={<RatioTag ratio={ratio} />}
      {...rowProps}
    />
  );
}
