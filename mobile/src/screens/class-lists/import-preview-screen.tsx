import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRejection, type RequestError } from '@/api/request-error';
import type { AgeBand, ImportOptions } from '@/api/types';
import { Button, type ButtonAction } from '@/components/button';
import { confirmDiscard } from '@/components/form/confirm-discard';
import { ErrorBanner } from '@/components/form/error-banner';
import { IconButton } from '@/components/icon-button';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { MessageState } from '@/components/states/message-state';
import { QueryContent } from '@/components/states/query-content';
import { type PickedFile, useImportClassList, useImportPreview } from '@/hooks/use-class-lists';
import { describeError } from '@/i18n/describe-error';

import { ImportResultScreen } from './import-result-screen';
import { ImportRowList } from './import-row-list';
import { ImportSettings, NewClassesSection } from './import-settings';
import { countRows, ImportSummary } from './import-summary';

function FileErrorState({ error, action }: { error: RequestError; action: ButtonAction }): ReactNode {
  const { t } = useTranslation();
  const rowNumber = error.details?.rowNumber;
  return (
    <ScrollBody>
      <MessageState
        icon={FileX}
        tone="warning"
        title={rowNumber ? t('classLists.rowErrorTitle', { rowNumber }) : t('classLists.fileErrorTitle')}
        message={describeError(error)}
        action={action}
      />
    </ScrollBody>
  );
}

export function ImportPreviewScreen({ file, onPickFile }: { file: PickedFile; onPickFile: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [options, setOptions] = useState<ImportOptions>({});
  // Kept apart from `options`, as an age band changes no row and so needs no new preview.
  const [ageBands, setAgeBands] = useState(new Map<string, AgeBand>());
  const query = useImportPreview(file, options);
  const importClassList = useImportClassList(file);
  const hasUnsavedChanges = (Object.keys(options).length > 0 || ageBands.size > 0) && !importClassList.isSuccess;
  usePreventRemove(hasUnsavedChanges, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

  function previewSheet(sheetName: string): void {
    setOptions({ sheetName });
    importClassList.reset();
  }

  if (importClassList.data) {
    const nextSheetName = query.data?.sheetNames[query.data.sheetNames.indexOf(query.data.sheetName) + 1];
    return (
      <ImportResultScreen result={importClassList.data} nextSheetName={nextSheetName} onOpenSheet={previewSheet} />
    );
  }

  const newCount = query.data ? countRows(query.data, 'new') : 0;
  const newClasses = (query.data?.newClasses ?? []).map((newClass) => ({
    ...newClass,
    ageBand: ageBands.get(newClass.name) ?? newClass.ageBand,
  }));
  const pickAction = { icon: FolderOpen, label: t('classLists.chooseAnotherFile'), onPress: onPickFile };
  const importAction = {
    label: t('classLists.confirm', { count: newCount }),
    onPress: () => importClassList.mutate({ ...options, newClasses, skipsRowsOverLimit: true }),
  };
  const footer = query.data && (
    <>
      <ErrorBanner error={importClassList.error} />
      <Button
        {...(newCount > 0 ? importAction : pickAction)}
        isLoading={query.isFetching || importClassList.isPending}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={t('classLists.previewTitle')} action={<IconButton {...pickAction} />} />}
      footer={footer}
    >
      {isRejection(query.error) ? (
        <FileErrorState error={query.error} action={pickAction} />
      ) : (
        <QueryContent query={query} skeleton="dashboard">
          {(preview) => (
            <ImportRowList rows={preview.missingFields.length > 0 ? [] : preview.rows}>
              <ImportSummary preview={preview} fileName={file.name} />
              <ImportSettings preview={preview} options={options} onChange={setOptions} />
              <NewClassesSection
                classes={newClasses}
                onChange={(name, ageBand) => setAgeBands(new Map(ageBands).set(name, ageBand))}
              />
            </ImportRowList>
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
