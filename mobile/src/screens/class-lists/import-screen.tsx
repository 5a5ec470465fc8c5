import Download from 'lucide-react-native/icons/download';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { IllustratedCard } from '@/components/illustrated-card';
import { Row } from '@/components/row';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';
import { Text } from '@/components/text';
import { useDeviceServices } from '@/device/environment';
import { type PickedFile, useExportClassList, usePickClassList } from '@/hooks/use-class-lists';
import { showErrorToast } from '@/store/toast';

import { UnsentInvitesBanner } from '../invites/unsent-invites-banner';
import { ImportPreviewScreen } from './import-preview-screen';

function DownloadRows(): ReactNode {
  const { t } = useTranslation();
  const exportTemplate = useExportClassList('template');
  const exportList = useExportClassList('csv');
  return (
    <RowCard>
      <Row
        icon={FilePlus}
        tone="accent"
        title={t('classLists.template')}
        subtitle={t('classLists.templateHint')}
        isLoading={exportTemplate.isPending}
        onPress={() => exportTemplate.mutate(undefined, { onError: showErrorToast })}
      />
      <Row
        icon={Download}
        title={t('classLists.export')}
        subtitle={t('classLists.exportHint')}
        isLoading={exportList.isPending}
        onPress={() => exportList.mutate(undefined, { onError: showErrorToast })}
      />
    </RowCard>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { cachedFiles } = useDeviceServices();
  const [file, setFile] = useState<PickedFile>();
  const pickClassList = usePickClassList(setFile);
  const pickFile = (): void => pickClassList.mutate(undefined, { onError: showErrorToast });

  // The picker's copy of the file can hold ID numbers, which must not stay on the phone.
  useEffect(() => {
    if (!file) return undefined;
    return () => cachedFiles.deleteFile(file.uri);
  }, [file, cachedFiles]);

  if (file) return <ImportPreviewScreen key={file.uri} file={file} onPickFile={pickFile} />;
  return (
    <Screen
      header={<Header title={t('classLists.title')} />}
      footer={
        <Button
          icon={FolderOpen}
          label={t('classLists.chooseFile')}
          isLoading={pickClassList.isPending}
          onPress={pickFile}
        />
      }
    >
      <ScrollBody>
        <IllustratedCard label={t('classLists.formats')} title={t('classLists.startTitle')}>
          <Text variant="caption" color="onSolidSecondary">
            {t('classLists.startMessage')}
          </Text>
        </IllustratedCard>
        <UnsentInvitesBanner />
        <RowCard>
          <Row
            icon={ListChecks}
            tone="success"
            title={t('classLists.requiredColumns')}
            subtitle={t('classLists.requiredColumnsHint')}
          />
          <Row
            icon={ListPlus}
            tone="neutral"
            title={t('classLists.optionalColumns')}
            subtitle={t('classLists.optionalColumnsHint')}
          />
        </RowCard>
        <DownloadRows />
      </ScrollBody>
    </Screen>
  );
}
