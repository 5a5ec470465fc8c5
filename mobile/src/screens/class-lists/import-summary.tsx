import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview, ImportRowStatus } from '@/api/types';
import { Banner } from '@/components/banner';
import { LeadSummary } from '@/components/lead-summary';
import { joinDetails } from '@/lib/text';

export function countRows({ rows }: ImportPreview, ...statuses: ImportRowStatus[]): number {
  return rows.filter((row) => statuses.includes(row.status)).length;
}

function PlanLimitBanner({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const { limit, availableCount, canUpgrade } = preview.planLimit;
  const remedy = t(canUpgrade ? 'classLists.upgradeHint' : 'errors.planLimit.childrenRemedy');
  return (
    <Banner
      tone="warning"
      icon={Lock}
      title={t('classLists.fitCount', { availableCount, childCount: countRows(preview, 'new', 'over_limit') })}
      message={`${t('errors.planLimit.children', { limit })} ${remedy}`}
      action={canUpgrade ? { label: t('settings.seePlans'), onPress: () => router.push('/settings/plan') } : undefined}
    />
  );
}

export function ImportSummary({ preview, fileName }: { preview: ImportPreview; fileName: string }): ReactNode {
  const { t } = useTranslation();
  const childCount = preview.rows.length - countRows(preview, 'repeated');
  const invalidCount = countRows(preview, 'invalid');
  const existingCount = countRows(preview, 'existing', 'archived');
  const warningCount = preview.rows.filter((row) => row.status !== 'invalid' && row.warnings.length > 0).length;
  const details = joinDetails(
    invalidCount > 0 && t('classLists.invalidCount', { invalidCount }),
    warningCount > 0 && t('classLists.warningCount', { warningCount }),
    existingCount > 0 && t('classLists.existingCount', { existingCount }),
  );
  return (
    <>
      <LeadSummary
        label={fileName}
        count={countRows(preview, 'new')}
        total={childCount}
        countSuffix={t('classLists.ofTotalReady', { childCount })}
        caption={details || t('classLists.nothingSaved')}
      />
      {countRows(preview, 'over_limit') > 0 && <PlanLimitBanner preview={preview} />}
    </>
  );
}
