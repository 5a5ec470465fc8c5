import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { FormSheet } from '@/components/form/form-sheet';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useAiFeatures } from '@/hooks/use-ai';
import { useFormatters } from '@/hooks/use-language';
import { editObservation, type ListedObservation, useDeleteObservation } from '@/hooks/use-observations';
import { joinDetails } from '@/lib/text';
import { requestConfirmation } from '@/store/confirmation';
import { showErrorToast } from '@/store/toast';

import { appendTranscript, ObservationField, type ObservationValues } from './observation-field';
import { RecordingPlayer } from './recording-player';
import { TranscribeButton } from './transcribe-button';

interface ObservationSheetProps {
  observation: ListedObservation;
  childName: string;
  onClose: () => void;
}

/** Shows a saved observation. Its author or a principal can also edit, transcribe or delete it. */
export function ObservationSheet({ observation, childName, onClose }: ObservationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const { canTranscribe } = useAiFeatures();
  const { id, audioMediaId, isPending } = observation;
  const hasRecording = audioMediaId !== null;
  const deleteObservation = useDeleteObservation(id);
  const form = useForm<ObservationValues>({ defaultValues: { text: observation.text, hasRecording } });
  const sheetProps = {
    title: childName,
    subtitle: joinDetails(observation.authorName, formatElapsedTime(observation.createdAt)),
    onClose,
  };
  const player = audioMediaId && !isPending && <RecordingPlayer source={{ mediaId: audioMediaId }} />;

  async function saveText(values: ObservationValues): Promise<void> {
    const text = values.text.trim();
    if (text !== observation.text) await editObservation({ ...observation, text }, childName);
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('observations.deleteTitle'),
      message: t('observations.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deleteObservation.mutate(undefined, { onSuccess: onClose, onError: showErrorToast }),
    });
  }

  if (!observation.isEditable) {
    return (
      <Sheet {...sheetProps}>
        {player}
        <Text selectable>{observation.text || t('observations.notTranscribed')}</Text>
      </Sheet>
    );
  }
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={saveText}>
      {player}
      {player && canTranscribe && (
        <TranscribeButton source={{ observationId: id }} onTranscribed={(text) => appendTranscript(form, text)} />
      )}
      <ObservationField form={form} hasRecording={hasRecording} />
      {!isPending && (
        <Button
          variant="dangerTonal"
          icon={Trash}
          label={t('common.delete')}
          isLoading={deleteObservation.isPending}
          onPress={confirmDeletion}
        />
      )}
    </FormSheet>
  );
}
