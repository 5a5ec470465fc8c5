import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChildSummary } from '@/api/types';
import { MenuButton } from '@/components/menu-button';
import { useUpdateChild } from '@/hooks/use-children';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { RestoreChildSheet } from './restore-child-sheet';

export function ChildMenu({ child }: { child: ChildSummary }): ReactNode {
  const { t } = useTranslation();
  const updateChild = useUpdateChild(child.id);
  const [isRestoring, setIsRestoring] = useState(false);

  function confirmArchive(): void {
    requestConfirmation({
      title: t('children.archiveTitle', { name: child.firstName }),
      message: t('children.archiveMessage'),
      confirmLabel: t('children.archive'),
      isDestructive: true,
      onConfirm: () => updateChild.mutate({ status: 'archived' }, { onError: showErrorToast }),
    });
  }

  return (
    <>
      <MenuButton
        title={child.firstName}
        items={[
          { title: t('children.edit'), icon: Pencil, onPress: () => router.push(`/children/${child.id}/edit`) },
          child.status === 'active'
            ? { title: t('children.archive'), icon: Archive, tone: 'error', onPress: confirmArchive }
            : {
                title: t('children.restore'),
                icon: ArchiveRestore,
                tone: 'success',
                onPress: () => setIsRestoring(true),
              },
        ]}
      />
      {isRestoring && <RestoreChildSheet child={child} onClose={() => setIsRestoring(false)} />}
    </>
  );
}
