import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { PhotoGrid } from '@/components/photos/photo-thumbnail';
import { Text } from '@/components/text';
import { useBabyReport } from '@/hooks/use-baby-reports';

/** Shown above the PDF, which holds no photos. */
export function BabyReportPhotos({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const photoIds = useBabyReport(reportId).data?.photoIds ?? [];
  if (photoIds.length === 0) return null;
  return (
    <Card>
      <PhotoGrid photos={photoIds.map((mediaId) => ({ mediaId }))} />
      <Text variant="caption" color="textSecondary">
        {t('babyReports.photosNotInPdf')}
      </Text>
    </Card>
  );
}
