import History from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportDocument } from '@/api/types';
import { Banner } from '@/components/banner';
import { PdfPages } from '@/components/pdf/pdf-pages';
import { QueryContent } from '@/components/states/query-content';
import type { ScreenQuery } from '@/hooks/types';
import { useMarkRecordRead } from '@/hooks/use-notifications';

export function SupersededBanner(): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="warning" icon={History} message={t('reports.superseded')} />;
}

/** A screen's body: the pages of a report. */
export function ReportViewer({ query, header }: { query: ScreenQuery<ReportDocument>; header?: ReactNode }): ReactNode {
  useMarkRecordRead(query.data);
  return (
    <QueryContent query={query} skeleton="document">
      {({ pageUrls, isSuperseded }) => (
        <PdfPages
          pageUrls={pageUrls}
          header={
            <>
              {isSuperseded && <SupersededBanner />}
              {header}
            </>
          }
        />
      )}
    </QueryContent>
  );
}
