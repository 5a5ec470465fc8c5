import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportDocument } from '@/api/types';
import { Button } from '@/components/button';
import { Columns } from '@/components/layout';
import { type ReportReference, useExportReportPdf } from '@/hooks/use-reports';
import { showErrorToast } from '@/store/toast';

export function ExportActions({ report, document }: { report: ReportReference; document: ReportDocument }): ReactNode {
  const { t } = useTranslation();
  const printPdf = useExportReportPdf(report, 'printPdf');
  const sharePdf = useExportReportPdf(report, 'shareFile');
  return (
    <Columns>
      <Button
        variant="secondary"
        icon={Printer}
        label={t('common.print')}
        isLoading={printPdf.isPending}
        onPress={() => printPdf.mutate(document, { onError: showErrorToast })}
      />
      <Button
        icon={Share}
        label={t('reports.sharePdf')}
        isLoading={sharePdf.isPending}
        onPress={() => sharePdf.mutate(document, { onError: showErrorToast })}
      />
    </Columns>
  );
}
