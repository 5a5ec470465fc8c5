import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { Row } from '@/components/row';
import { SectionHeading } from '@/components/section-heading';
import { QuerySection } from '@/components/states/query-content';
import { useRedFlags } from '@/hooks/use-red-flags';

import { RedFlagRow } from './red-flag-row';

export function ChildRedFlagsTab({ child: { id: childId, status } }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const query = useRedFlags({ childId });
  const openForm =
    status === 'active' ? (): void => router.push({ pathname: '/red-flags/new', params: { childId } }) : undefined;
  const emptyRow = (
    <Row
      icon={Flag}
      tone="neutral"
      title={t('redFlags.emptyTitle')}
      subtitle={t('redFlags.emptyMessage')}
      onPress={openForm}
    />
  );
  return (
    <>
      <SectionHeading title={t('redFlags.title')} action={openForm && { label: t('common.new'), onPress: openForm }} />
      <QuerySection query={query}>
        {(items) => (
          <RowCard>
            {items.length === 0 ? emptyRow : items.map((redFlag) => <RedFlagRow key={redFlag.id} redFlag={redFlag} />)}
          </RowCard>
        )}
      </QuerySection>
      {query.hasNextPage && <Button variant="tonal" label={t('common.showMore')} onPress={query.loadNextPage} />}
    </>
  );
}
