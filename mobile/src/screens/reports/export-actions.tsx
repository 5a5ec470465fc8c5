import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportDocument } from '@/api/types';
import { Button } from '@/components/button';
import { Columns } from '@/components/layout';
import type { Mutation } from '@/hooks/types';
import { type ReportReference, useExportReportPdf } from '@/hooks/use-reports';
import { showErrorToast } from '@/store/toast';

interface ExportButtonsProps<Document> {
  document: Document;
  printPdf: Mutation<Document>;
  sharePdf: Mutation<Document>;
}

export function ExportButtons<Document>({ document, printPdf, sharePdf }: ExportButtonsProps<Document>): ReactNode {
  const { t } = useTranslation();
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

export function ExportActions({ report, document }: { report: ReportReference; document: ReportDocument }): ReactNode {
  const printPdf = useExportReportPdf(report, 'printPdf');
  const sharePdf = useExportReportPdf(report, 'shareFile');
  return <ExportButtons document={document} printPdf={printPdf} sharePdf={sharePdf} />;
}
