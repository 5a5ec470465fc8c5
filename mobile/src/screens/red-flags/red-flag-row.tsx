import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RedFlag } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { Row } from '@/components/row';
import { useIsNarrowLayout } from '@/components/screen/window-size';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useFormatters } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';

import { RED_FLAG_APPEARANCES } from './red-flag-statuses';

export function RedFlagRow({ redFlag, showsChild }: { redFlag: RedFlag; showsChild?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const { id, childName, className, skillText, description, status, authorName, createdAt } = redFlag;
  return (
    <Row
      leading={showsChild && !isNarrow && <Avatar name={childName} />}
      title={showsChild ? childName : (skillText ?? t('redFlags.general'))}
      subtitle={joinDetails(showsChild ? className : authorName, formatElapsedTime(createdAt))}
      onPress={() => router.push(`/red-flags/${id}`)}
    >
      <Text variant="caption">{description}</Text>
      <Tag {...RED_FLAG_APPEARANCES[status]} label={t(`redFlags.statuses.${status}`)} />
    </Row>
  );
}
