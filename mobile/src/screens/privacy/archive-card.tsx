import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { type ArchivePath, useArchiveDownload } from '@/hooks/use-archive-download';
import { useFormatters } from '@/hooks/use-language';

import { TopicCard } from './topic-card';

interface ArchiveCardProps {
  archiveType: 'personal' | 'school' | 'retained';
  path: ArchivePath;
}

export function ArchiveCard({ archiveType, path }: ArchiveCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const download = useArchiveDownload(path, t(`privacy.archives.${archiveType}.fileName`));
  const label = download.isDownloading
    ? t('privacy.downloadProgress', { size: formatDecimal(download.megabyteCount) })
    : t(`privacy.archives.${archiveType}.action`);
  return (
    <TopicCard
      icon={FolderArchive}
      tone="success"
      title={t(`privacy.archives.${archiveType}.title`)}
      message={t(`privacy.archives.${archiveType}.message`)}
    >
      {download.hasFailed && <Banner icon={TriangleAlert} tone="error" message={t('privacy.downloadFailed')} />}
      <Button
        variant="tonal"
        icon={Download}
        label={label}
        isLoading={download.isDownloading}
        onPress={download.startDownload}
      />
      {download.isDownloading && <Button variant="link" label={t('common.cancel')} onPress={download.cancelDownload} />}
    </TopicCard>
  );
}
