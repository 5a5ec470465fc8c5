import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BabyEntry, BabyEntryType } from '@/api/types';
import { Button } from '@/components/button';
import { FormSheet } from '@/components/form/form-sheet';
import { PhotoSourceSheet } from '@/components/photos/photo-source-sheet';
import type { BabyEntryWriter } from '@/hooks/use-baby-reports';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { EntryFields } from './entry-fields';
import { buildEntryValue, createFormValues, type EntryFormValues } from './entry-form';

export interface EntrySelection {
  type: BabyEntryType;
  /** The entry to edit. Without it a new one is added. */
  entry?: BabyEntry;
}

interface EntrySheetProps extends EntrySelection {
  childName: string;
  writer: BabyEntryWriter;
  onClose: () => void;
}

function EntryFormSheet({ type, entry, childName, writer, onClose }: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: createFormValues(t, entry) });

  function saveEntry(values: EntryFormValues): Promise<void> {
    const content = { type, time: values.time, value: buildEntryValue(type, values, entry?.value.mediaId) };
    return entry ? writer.replaceEntry({ ...content, id: entry.id }) : writer.addEntry(content);
  }

  function confirmDeletion(deletedEntry: BabyEntry): void {
    requestConfirmation({
      title: t('babyReports.deleteTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => void writer.deleteEntry(deletedEntry).then(onClose, showErrorToast),
    });
  }

  return (
    <FormSheet
      form={form}
      title={t(`babyReports.entryTypes.${type}`)}
      subtitle={childName}
      onSubmit={saveEntry}
      onClose={onClose}
    >
      <EntryFields form={form} type={type} />
      {entry && (
        <Button variant="dangerTonal" icon={Trash} label={t('common.delete')} onPress={() => confirmDeletion(entry)} />
      )}
    </FormSheet>
  );
}

export function EntrySheet(props: EntrySheetProps): ReactNode {
  const { type, entry, writer, onClose } = props;
  if (type === 'photo' && !entry) return <PhotoSourceSheet onPhoto={writer.addPhoto} onClose={onClose} />;
  return <EntryFormSheet {...props} />;
}
