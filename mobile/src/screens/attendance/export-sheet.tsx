import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedRows } from '@/components/card';
import { Row, type RowProps } from '@/components/row';
import { Sheet } from '@/components/sheet';
import type { Mutation } from '@/hooks/types';
import { type AttendanceFilter, useExportMonthlyRegister } from '@/hooks/use-attendance';
import { useFormatters } from '@/hooks/use-language';
import { joinDetails } from '@/lib/text';
import { showErrorToast } from '@/store/toast';

interface ExportSheetProps {
  filter: AttendanceFilter;
  classLabel: string;
  onClose: () => void;
}

export function ExportSheet({ filter, classLabel, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sharePdf = useExportMonthlyRegister('pdf', 'shareFile');
  const printPdf = useExportMonthlyRegister('pdf', 'printPdf');
  const shareCsv = useExportMonthlyRegister('csv', 'shareFile');

  function createActionProps(mutation: Mutation<AttendanceFilter>): Pick<RowProps, 'isLoading' | 'onPress'> {
    return { isLoading: mutation.isPending, onPress: () => mutation.mutate(filter, { onError: showErrorToast }) };
  }

  return (
    <Sheet
      title={t('attendance.monthlyRegister')}
      subtitle={joinDetails(formatDate(filter.month, 'month'), classLabel)}
      onClose={onClose}
    >
      <DividedRows>
        <Row
          icon={FileText}
          title={t('reports.sharePdf')}
          subtitle={t('attendance.pdfHint')}
          {...createActionProps(sharePdf)}
        />
        <Row
          icon={Printer}
          tone="accent"
          title={t('common.print')}
          subtitle={t('attendance.printHint')}
          {...createActionProps(printPdf)}
        />
        <Row
          icon={FileSpreadsheet}
          tone="success"
          title={t('attendance.shareCsv')}
          subtitle={t('attendance.csvHint')}
          {...createActionProps(shareCsv)}
        />
      </DividedRows>
    </Sheet>
  );
}
